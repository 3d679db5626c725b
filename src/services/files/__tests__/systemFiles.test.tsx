import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { loadSchool } from '../../../../test/school';
import { first, launch, launchWith, smallSchool } from '../../../../test/school/storageChecks';
import { pickBackup } from '../../backup/restore';
import { shareBackup } from '../../backup/writeBackup';
import { systemClock } from '../../clock';
import { systemFiles as files } from '../systemFiles';

// expo-file-system runs as it is, over the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function cached(path: string, text: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

const sharedFile = () => new File(first(jest.mocked(shareAsync).mock.calls)[0]);

afterEach(() => {
  jest.clearAllMocks();
  return files.clearShared();
});

test('a backup of several pieces goes out through the share sheet and comes back through the picker', async () => {
  const school = smallSchool({ sessions: 60 });
  const services = { ...(await launchWith(school)), files, clock: systemClock };
  // Twice, since a second backup on the same day takes the first one's name.
  await shareBackup(services, { onProgress: jest.fn() });
  await shareBackup(services, { onProgress: jest.fn() });
  const { uri, name, size } = sharedFile();
  expect(name).toMatch(/^SimRegia [\d-]+ backup\.jsonl$/);
  expect(size).toBeGreaterThan(2 * 64 * 1024);

  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name, lastModified: 0 }] });
  const { repository } = launch();
  await (await pickBackup({ repository, files }, jest.fn()))?.apply(jest.fn());
  expect(await loadSchool(repository)).toEqual(school);
}, 30_000);

test('a cancelled picker gives no file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick()).toBeNull();
});

test('a report is shared as an A4 PDF under a safe name', async () => {
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: cached('Print/1.pdf', '%PDF').uri, numberOfPages: 1 });
  await files.shareReport('Müller/Rossi: 2 March', '<p>Report</p>');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Report</p>', width: 595, height: 842 }),
  );
  expect(sharedFile().name).toBe('Müller Rossi 2 March.pdf');
  expect(sharedFile().textSync()).toBe('%PDF');
});

test('clearing takes shared, printed and picked copies, and leaves the rest of the cache', async () => {
  await files.startBackup('Backup').share();
  const copies = [sharedFile(), cached('Print/1.pdf', '%PDF'), cached('DocumentPicker/1.jsonl', '{}')];
  const font = cached('Fonts/icons.ttf', 'font');
  expect(copies.map(({ exists }) => exists)).toEqual([true, true, true]);

  await files.clearShared();
  expect(copies.map(({ exists }) => exists)).toEqual([false, false, false]);
  expect(font.exists).toBe(true);
});
