import type { Candidate } from '../../domain/candidate';
import type { LogEntry } from '../../domain/log';
import type { LessonPlan } from '../../domain/plan';
import type { Session } from '../../domain/session';
import type { Simulator } from '../../domain/simulator';
import type { PickedFile } from '../files/deviceFiles';
import type { Services } from '../services';
import { Pacer, stretch, type OnProgress } from '../storage/pacing';
import type { Collection, Repository } from '../storage/repository';
import { ownerOf, type StoredRecord } from '../storage/storedRecord';
import { surveyDevice, type Fate, type Survey } from './mergeRules';
import { readBackup } from './readBackup';

/** Enough to spare most rewrites of a page, and few enough to keep the screen alive. */
const RECORDS_PER_SAVE = 50;

export interface RestorePreview {
  createdAt: string;
  changes: Record<'candidates' | 'plans' | 'simulators' | 'sessions', Record<Fate, number>>;
  /** How many of the added candidates were deleted here, and have sessions that get their name again. */
  broughtBack: number;
  apply: (onProgress: OnProgress) => Promise<void>;
}

/** Checks the whole file. Sessions and logs are most of it, so they are not kept but read again. */
async function checkFile(file: PickedFile, onProgress: OnProgress) {
  const candidates: Candidate[] = [];
  const simulators: Simulator[] = [];
  const plans: LessonPlan[] = [];
  const sessions: StoredRecord[] = [];
  const { createdAt } = await readBackup(file, onProgress, ({ type, record }) => {
    if (type === 'candidate') candidates.push(record);
    else if (type === 'simulator') simulators.push(record);
    else if (type === 'plan') plans.push(record);
    else if (type === 'session') sessions.push({ id: record.id, updatedAt: record.updatedAt });
  });
  return { file, createdAt, candidates, simulators, plans, sessions };
}

type Backup = Awaited<ReturnType<typeof checkFile>>;

async function saveInBatches<T>(
  collection: Pick<Collection<T>, 'saveAll'>,
  records: readonly T[],
  onProgress: OnProgress,
) {
  const pacer = new Pacer();
  for (let done = 0; done < records.length; done += RECORDS_PER_SAVE) {
    onProgress(done / records.length);
    await pacer.giveWay();
    await collection.saveAll(records.slice(done, done + RECORDS_PER_SAVE));
  }
}

async function mergeSessions(
  repository: Repository,
  file: PickedFile,
  survey: Survey,
  onProgress: OnProgress,
) {
  const nameless = new Map(survey.nameless.map((session) => [session.id, session]));
  const sessions: Session[] = [];
  const logs = new Map<string, LogEntry[]>();
  const saveBatch = async () => {
    await repository.restoreSessions(sessions.splice(0), logs);
    logs.clear();
  };
  const addSession = async (session: Session) => {
    if (logs.size >= RECORDS_PER_SAVE) await saveBatch();
    if (survey.liveIds.has(session.id)) return;
    // A kept session's log goes along too, in case the device's is missing or damaged.
    logs.set(session.id, []);
    if (survey.fateOf.sessions(session) === 'kept') return;
    sessions.push(survey.named(session));
    nameless.delete(session.id);
  };

  await readBackup(file, stretch(onProgress, 0, 0.99), ({ type, record }) => {
    if (type === 'entry') logs.get(record.sessionId)?.push(record);
    return type === 'session' ? addSession(record) : undefined;
  });
  await saveBatch();

  const renamed = [...nameless.values()].map(survey.named).filter(({ candidateId }) => candidateId);
  await saveInBatches(repository.sessions, renamed, stretch(onProgress, 0.99, 1));
}

/** Owners go in before what they own, so a stop leaves no orphan and a repeat does the rest. */
async function merge(repository: Repository, backup: Backup, onProgress: OnProgress) {
  const step = (from: number, to: number) => stretch(onProgress, from, to);
  // Afresh, since the records may have changed while the preview was open.
  const survey = await surveyDevice(repository, backup.candidates, step(0, 0.1));
  const arriving = <T extends StoredRecord>(kind: keyof Survey['fateOf'], records: readonly T[]) =>
    records.filter((record) => survey.fateOf[kind](record) !== 'kept');

  await saveInBatches(repository.simulators, arriving('simulators', backup.simulators), step(0.1, 0.1));
  await saveInBatches(repository.candidates, arriving('candidates', backup.candidates), step(0.1, 0.11));
  await saveInBatches(repository.plans, arriving('plans', backup.plans), step(0.11, 0.18));
  await mergeSessions(repository, backup.file, survey, step(0.18, 1));
  onProgress(1);
}

/**
 * Lets the instructor pick a file, checks all of it and says what restoring it would do. Nothing is written
 * until `apply`. Null when the picker is cancelled; rejects with a `BackupRefusal` for a file that will not do.
 */
export async function pickBackup(
  { repository, files }: Pick<Services, 'repository' | 'files'>,
  onProgress: OnProgress,
): Promise<RestorePreview | null> {
  const file = await files.pick();
  if (!file) return null;
  const backup = await checkFile(file, stretch(onProgress, 0, 0.85));
  const { fateOf, nameless } = await surveyDevice(
    repository,
    backup.candidates,
    stretch(onProgress, 0.85, 1),
  );

  const count = (kind: keyof typeof fateOf) => {
    const counts = { added: 0, replaced: 0, kept: 0 };
    for (const record of backup[kind]) counts[fateOf[kind](record)] += 1;
    return counts;
  };
  const deletedIds = new Set(nameless.map(ownerOf));
  const returning = backup.candidates.filter(
    (it) => deletedIds.has(it.id) && fateOf.candidates(it) === 'added',
  );
  return {
    createdAt: backup.createdAt,
    changes: {
      candidates: count('candidates'),
      plans: count('plans'),
      simulators: count('simulators'),
      sessions: count('sessions'),
    },
    broughtBack: returning.length,
    apply: (onApplied) => merge(repository, backup, onApplied),
  };
}
