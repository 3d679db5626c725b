import type { DeviceFiles, PickedFile } from './deviceFiles';
import { safeFileName } from './safeFileName';

// No event says when a download or a print preview has done with its source, so each is kept until the next.
let downloadUrl: string | undefined;
let printFrame: HTMLIFrameElement | undefined;

function releaseLast() {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  printFrame?.remove();
  downloadUrl = printFrame = undefined;
}

const inPieces = (file: File): PickedFile => ({
  size: file.size,
  read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
});

export const systemFiles: DeviceFiles = {
  needsSaveConfirmation: false,

  startBackup(fileName) {
    const pieces: Blob[] = [];
    return {
      append: (text) => pieces.push(new Blob([text])),
      share() {
        releaseLast();
        const link = document.createElement('a');
        link.href = downloadUrl = URL.createObjectURL(new Blob(pieces, { type: 'application/octet-stream' }));
        link.download = `${safeFileName(fileName)}.jsonl`;
        link.click();
        return Promise.resolve();
      },
    };
  },

  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.hidden = true;
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? inPieces(file) : null);
      };
      document.body.append(input);
      input.click();
    }),

  async shareReport(fileName, html) {
    releaseLast();
    const frame = (printFrame = document.createElement('iframe'));
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    // Not `display: none`, with which some browsers print a blank page.
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.title = safeFileName(fileName);
    frame.srcdoc = html;
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });

    // The dialog suggests the top page's title as the PDF's name.
    const appTitle = document.title;
    document.title = frame.title;
    frame.contentWindow?.print();
    document.title = appTitle;
  },

  clearShared: () => Promise.resolve().then(releaseLast),
};
