/** A file being written in pieces. Nothing leaves the device until it is shared. */
export interface OutgoingFile {
  append: (text: string) => void;
  share: () => Promise<void>;
}

export interface PickedFile {
  size: number;
  read: (offset: number, length: number) => Promise<Uint8Array>;
}

/** The ways a file enters or leaves the app. A name is given without its extension, and is made safe. */
export interface DeviceFiles {
  /** True where a cancelled share looks like a success, so that only the instructor knows it was saved. */
  needsSaveConfirmation: boolean;
  startBackup: (fileName: string) => OutgoingFile;
  /** Null when the picker is cancelled. */
  pick: () => Promise<PickedFile | null>;
  /** An A4 PDF through the share sheet, or the print dialog in a browser. */
  shareReport: (fileName: string, html: string) => Promise<void>;
  /** Deletes the app's own copies of what was shared or picked. */
  clearShared: () => Promise<void>;
}
