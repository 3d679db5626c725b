import { loadSchool, schoolEntries } from '../../../../test/school';
import { BACKUP_DATE, backUp, restore } from '../../../../test/school/backups';
import { aLesson, first, launch, launchWith, smallSchool } from '../../../../test/school/storageChecks';
import { MemoryFiles } from '../../../../test/standins/memoryFiles';
import { systemClock } from '../../clock';
import { shareBackup } from '../writeBackup';

const school = smallSchool();

test('the file is a header, a line for each record and the counts, with no controller id or live session', async () => {
  const { repository } = await launchWith(school);
  const { controllerId } = await repository.loadSettings();
  const { running } = aLesson(2);
  await repository.saveLive(running);

  const { text, fileName, leftOut } = await backUp(repository);
  const lines = text
    .trimEnd()
    .split('\n')
    .map((line): unknown => JSON.parse(line));
  expect(lines.slice(0, 2)).toEqual([
    { app: 'simregia', format: 1, createdAt: BACKUP_DATE },
    { type: 'candidate', record: first(school.candidates) },
  ]);
  expect(lines.slice(66)).toEqual([
    { type: 'end', counts: { candidate: 3, simulator: 2, plan: 6, session: 9, entry: 45 } },
  ]);
  expect(text).not.toContain(controllerId);
  expect(text).not.toContain(running.session.id);
  expect(fileName).toMatch(/^SimRegia 2026-03-0\d backup$/);
  expect(leftOut).toBe(0);
});

test('a hand-over holds one candidate’s plans, sessions and logs, and nothing of anybody else', async () => {
  const candidate = first(school.candidates);
  const theirs = ({ candidateId }: { candidateId?: string }) => candidateId === candidate.id;
  const { text, fileName } = await backUp((await launchWith(school)).repository, {
    candidateId: candidate.id,
  });
  const { repository } = launch();
  await restore(repository, text);

  const sessions = school.sessions.filter(theirs);
  expect(sessions).not.toHaveLength(0);
  expect(await loadSchool(repository)).toEqual({
    candidates: [candidate],
    simulators: [],
    plans: school.plans.filter(theirs),
    sessions,
    logs: new Map(sessions.map(({ id }) => [id, school.logs.get(id)])),
  });
  expect(fileName).toContain(candidate.name);
});

test('what cannot be read is counted, and the rest still restores', async () => {
  const [cutOff, misfiled] = school.sessions.map(({ id }) => `simregia:log:${id}`);
  const damaged = launch({
    ...(await schoolEntries(school)),
    'simregia:plans:2': '[{"id":',
    'simregia:candidates:2': '[{}]',
    [String(cutOff)]: '[',
    [String(misfiled)]: JSON.stringify(aLesson(2, 1).log),
  });
  const { text, leftOut } = await backUp(damaged.repository);
  expect(leftOut).toBe(4);

  const { repository } = launch();
  await restore(repository, text);
  expect((await loadSchool(repository)).sessions).toEqual(school.sessions);
});

test('a disk too full for the file is named, and nothing is shared', async () => {
  const files = new MemoryFiles();
  const share = jest.fn();
  const append = () => {
    throw new Error('write failed: ENOSPC (No space left on device)');
  };
  files.startBackup = () => ({ append, share });
  const sharing = shareBackup({ ...launch(), files, clock: systemClock }, { onProgress: jest.fn() });
  await expect(sharing).rejects.toMatchObject({ fault: 'full' });
  expect(share).not.toHaveBeenCalled();
});
