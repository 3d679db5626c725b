import fc from 'fast-check';
import { aCandidate } from '../../../../test/builders';
import { loadSchool } from '../../../../test/school';
import { backUp, preview, restore } from '../../../../test/school/backups';
import { launch, launchWith, smallSchool } from '../../../../test/school/storageChecks';
import { BackupRefusal } from '../backupRefusal';
import { readBackup } from '../readBackup';

const school = smallSchool({ candidates: 1, plansEach: 1, sessions: 2, entriesEach: 2 });
const accented = aCandidate({ name: 'Niccolò Müller-D’Aprè 🚗', notes: 'One\r\ntwo\u2028"three" \\n' });
school.candidates.unshift(accented);

/** 1 header, 2–3 candidates, 4–5 simulators, 6 plan, 7 and 10 sessions with two entries each, 13 counts. */
let clean = '';
beforeAll(async () => {
  clean = (await backUp((await launchWith(school)).repository)).text;
});

const lines = (...numbers: number[]) =>
  numbers.map((number) => `${clean.split('\n')[number - 1]}\n`).join('');

test.each<[string, () => string]>([
  ['accents', () => clean],
  ['a byte-order mark', () => `\uFEFF${clean}`],
  ['CRLF', () => clean.replaceAll('\n', '\r\n')],
  ['blank lines', () => `\n${clean.replaceAll('\n', '\n \t\n\n')}`],
  ['times in another zone', () => clean.replaceAll('T09:00:00.000Z', 'T14:30:00+0530')],
  ['times as databases write them', () => clean.replace(/T([\d:.]+)Z/g, ' $1+00')],
  ['no last line break', () => clean.trimEnd()],
  ['all of these', () => `\uFEFF\r\n${clean.trimEnd().replaceAll('\n', '\r\n\r\n')} `],
])('a file with %s restores the same records', async (_, file) => {
  const { repository } = launch();
  await restore(repository, file());
  expect(await loadSchool(repository)).toEqual(school);
});

test('a character split between two pieces is read whole', async () => {
  const bytes = Buffer.from(clean);
  const file = {
    size: bytes.length,
    read: (offset: number) => Promise.resolve(bytes.subarray(offset, offset + 1)),
  };
  const onRecord = jest.fn();
  await readBackup(file, () => undefined, onRecord);
  expect(onRecord).toHaveBeenCalledWith({ type: 'candidate', record: accented });
});

test.each<[string, () => string | Uint8Array, BackupRefusal['reason'], number?]>([
  ['nothing in it', () => '', 'otherKind'],
  ['a spreadsheet', () => 'name;notes\nAnna;\n', 'otherKind'],
  ['another app’s lines', () => clean.replace('simregia', 'other'), 'otherKind'],
  ['a picture', () => Buffer.from('89504e470d0a1a0a', 'hex'), 'otherKind'],
  ['megabytes on one line', () => 'x'.repeat(3_000_000), 'otherKind'],
  ['a newer format', () => '{"app":"simregia","format":2}\n<anything>', 'newerFormat'],
  ['half a header', () => clean.slice(0, 30), 'cutOff'],
  ['half a character', () => Buffer.from(clean).subarray(0, clean.indexOf('ò') + 1), 'cutOff'],
  ['half a line of counts', () => clean.slice(0, -9), 'cutOff'],
  ['no counts', () => lines(1, 2, 3), 'cutOff'],
  ['a header without its date', () => clean.replace('createdAt', 'at'), 'damaged', 1],
  ['no line feeds', () => clean.replaceAll('\n', '\r'), 'damaged', 1],
  ['a line that is not JSON', () => clean.replace('{"type":"plan"', '{type:"plan"'), 'damaged', 6],
  ['a value out of range', () => `\n${clean.replace('"port":7070', '"port":0')}`, 'damaged', 5],
  ['an unknown kind of record', () => clean.replace('"type":"plan"', '"type":"car"'), 'damaged', 6],
  ['a record too large to store', () => clean.replace('Simulatore 1', 'x'.repeat(260_000)), 'damaged', 4],
  ['a record twice', () => lines(1, 2, 2), 'damaged', 3],
  ['an entry away from its session', () => lines(1, 7, 11), 'damaged', 3],
  ['lines missing', () => lines(1, 2, 13), 'damaged', 3],
  ['a record after the counts', () => clean + lines(2), 'damaged', 14],
  ['accents in another encoding', () => Buffer.from(clean, 'latin1'), 'damaged', 2],
])('a file with %s is refused for its cause, and changes nothing', async (...[, file, reason, line]) => {
  const { store, repository } = launch();
  await expect(preview(repository, file())).rejects.toMatchObject({ reason, line });
  expect(store.counts.write).toBe(0);
});

test('a file larger than the store’s cap is refused unread', async () => {
  const file = { size: 1024 ** 3 + 1, read: jest.fn() };
  await expect(readBackup(file, jest.fn(), jest.fn())).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(file.read).not.toHaveBeenCalled();
});

test('a mangled file is refused without a write, or else restores to records that can be read', async () => {
  const place = fc.noBias(fc.nat(clean.length));
  const spliced = fc.tuple(place, fc.nat(300), fc.uint8Array({ maxLength: 6 })).map(([at, cut, bytes]) => {
    const whole = Buffer.from(clean);
    return Buffer.concat([whole.subarray(0, at), bytes, whole.subarray(at + cut)]);
  });
  const otherValue = fc
    .tuple(place, fc.json())
    .map(([at, json]) => clean.slice(0, at) + clean.slice(at).replace(/":("[^"]*"|\d+)/, () => `":${json}`));
  const cutOff = place.map((at) => clean.slice(0, at));

  const outcomes = new Set<string>();
  const property = fc.asyncProperty(fc.oneof(spliced, otherValue, cutOff, fc.uint8Array()), async (file) => {
    const { store, repository } = launch();
    const outcome = await preview(repository, file).catch((error: unknown) => {
      if (error instanceof BackupRefusal) return error.reason;
      throw error;
    });
    expect(store.counts.write).toBe(0);
    outcomes.add(typeof outcome === 'string' ? outcome : 'accepted');
    if (typeof outcome === 'string') return;
    await outcome.apply(() => undefined);
    expect((await loadSchool(repository)).sessions).toHaveLength(2);
  });
  await fc.assert(property, { seed: 5, numRuns: 2000 });
  expect([...outcomes]).toEqual(expect.arrayContaining(['accepted', 'cutOff', 'damaged', 'otherKind']));
}, 60_000);
