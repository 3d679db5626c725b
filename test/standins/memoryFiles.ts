import type { DeviceFiles, OutgoingFile, PickedFile } from '../../src/services/files/deviceFiles';

/** Keeps what the app shares, and hands it the file that a test has chosen. */
export class MemoryFiles implements DeviceFiles {
  needsSaveConfirmation = true;
  /** What the picker returns. Null cancels it. */
  toPick: string | Uint8Array | null = null;
  readonly backups: { fileName: string; text: string }[] = [];
  readonly reports: { fileName: string; html: string }[] = [];
  timesCleared = 0;

  startBackup(fileName: string): OutgoingFile {
    const pieces: string[] = [];
    return {
      append: (text) => pieces.push(text),
      share: () => {
        this.backups.push({ fileName, text: pieces.join('') });
        return Promise.resolve();
      },
    };
  }

  pick(): Promise<PickedFile | null> {
    const bytes = typeof this.toPick === 'string' ? new TextEncoder().encode(this.toPick) : this.toPick;
    return Promise.resolve(
      bytes && {
        size: bytes.length,
        read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
      },
    );
  }

  shareReport(fileName: string, html: string) {
    this.reports.push({ fileName, html });
    return Promise.resolve();
  }

  clearShared() {
    this.timesCleared += 1;
    return Promise.resolve();
  }
}
