import { pickBackup } from '../../src/services/backup/restore';
import { shareBackup } from '../../src/services/backup/writeBackup';
import { systemClock } from '../../src/services/clock';
import type { OnProgress } from '../../src/services/storage/pacing';
import type { Repository } from '../../src/services/storage/repository';
import { MemoryFiles } from '../standins/memoryFiles';
import { first } from './storageChecks';

export const BACKUP_DATE = '2026-03-02T12:00:00.000Z';

const clock = { ...systemClock, now: () => Date.parse(BACKUP_DATE) };
const unwatched: OnProgress = () => undefined;

export async function backUp(
  repository: Repository,
  options?: { candidateId?: string; onProgress?: OnProgress },
) {
  const files = new MemoryFiles();
  const { leftOut } = await shareBackup({ repository, files, clock }, { onProgress: unwatched, ...options });
  return { ...first(files.backups), leftOut };
}

export async function preview(repository: Repository, file: string | Uint8Array, onProgress = unwatched) {
  const files = new MemoryFiles();
  files.toPick = file;
  const picked = await pickBackup({ repository, files }, onProgress);
  if (!picked) throw new Error('The file was not picked');
  return picked;
}

export const restore = async (repository: Repository, file: string | Uint8Array) =>
  (await preview(repository, file)).apply(unwatched);
