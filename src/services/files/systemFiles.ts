import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { DeviceFiles } from './deviceFiles';
import { safeFileName } from './safeFileName';

const SHARED_FOLDER = 'Shared';
/** Ours, and those in which expo-document-picker and expo-print leave their copies. */
const CACHE_FOLDERS = [SHARED_FOLDER, 'DocumentPicker', 'Print'];

const A4_POINTS = { width: 595, height: 842 };
/** 16 mm, for iOS, which does not take its margins from the page's `@page` rule. */
const MARGIN_POINTS = { top: 45, right: 45, bottom: 45, left: 45 };

/** The file outlives the share sheet, since on Android the receiving app reads it later. */
function createShared(name: string, extension: string) {
  const file = new File(Paths.cache, SHARED_FOLDER, `${safeFileName(name)}.${extension}`);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function readPiece(file: File, offset: number, length: number) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function clearCache() {
  for (const name of CACHE_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

export const systemFiles: DeviceFiles = {
  needsSaveConfirmation: true,

  startBackup(fileName) {
    const file = createShared(fileName, 'jsonl');
    return {
      append: (text) => file.write(text, { append: true }),
      // Neither platform knows JSON Lines, and a more exact type makes some apps change the extension.
      share: () => shareAsync(file.uri, { mimeType: 'application/octet-stream', UTI: 'public.data' }),
    };
  },

  async pick() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return {
      size: file.size,
      read: (offset, length) => Promise.resolve().then(() => readPiece(file, offset, length)),
    };
  },

  async shareReport(fileName, html) {
    const printed = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
    const file = createShared(fileName, 'pdf');
    await new File(printed.uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  clearShared: () => Promise.resolve().then(clearCache),
};
