import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { loadSchool, type School } from '../../../../test/school';
import { backUp, restore } from '../../../../test/school/backups';
import { launch } from '../../../../test/school/storageChecks';

// Every later release must open these two files whole. Add a fixture for a new format, and change neither.
// Records are compared with the files' own, so they may gain fields and can lose none.
const fixture = (name: string) => readFileSync(join(__dirname, '../../../../test/fixtures', name), 'utf8');

type RawRecord = { id: string; sessionId?: string };

function expectWhole(
  school: School,
  raw: (kind: string) => RawRecord[],
  rawLog: (id: string) => RawRecord[],
) {
  for (const kind of ['candidate', 'simulator', 'plan', 'session'] as const) {
    expect(raw(kind)).not.toHaveLength(0);
    expect(school[`${kind}s`]).toMatchObject(raw(kind));
  }
  for (const [id, log] of school.logs) {
    expect(log).toMatchObject(rawLog(id));
    expect(log.filter(({ type }) => type === 'end')).toHaveLength(1);
  }
}

test('a format 1 store opens whole, and can be carried to another device', async () => {
  const entries = JSON.parse(fixture('store-format-1.json')) as Record<string, string>;
  const stored = (base: string) =>
    Object.entries(entries)
      .filter(([key]) => key.replace(/:\d+$/, '') === `simregia:${base}`)
      .sort(([a], [b]) => a.localeCompare(b, 'en', { numeric: true }))
      .flatMap(([, value]) => JSON.parse(value) as RawRecord[]);
  const { repository } = launch(entries);

  const school = await loadSchool(repository);
  expectWhole(
    school,
    (kind) => stored(`${kind}s`),
    (id) => stored(`log:${id}`),
  );
  expect([await repository.loadSettings()]).toMatchObject(stored('settings'));
  expect([await repository.loadLive()].filter(Boolean)).toMatchObject(stored('live'));

  const other = launch();
  await restore(other.repository, (await backUp(repository)).text);
  expect(await loadSchool(other.repository)).toEqual(school);
});

test('a format 1 backup restores whole', async () => {
  const text = fixture('backup-format-1.jsonl');
  const lines = text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as { type?: string; record: RawRecord });
  const written = (kind: string) => lines.filter(({ type }) => type === kind).map(({ record }) => record);
  const { repository, relaunch } = launch();

  await restore(repository, text);
  expectWhole(await loadSchool(relaunch()), written, (id) =>
    written('entry').filter((it) => it.sessionId === id),
  );
});
