import dayjs from 'dayjs';
import { isoNow } from '../clock';
import type { DeviceFiles, OutgoingFile } from '../files/deviceFiles';
import type { Services } from '../services';
import { Pacer, stretch, type OnProgress } from '../storage/pacing';
import { StorageError, writeFault } from '../storage/storageError';
import { ownerOf, type RawItem } from '../storage/storedRecord';
import {
  BACKUP_APP,
  BACKUP_FORMAT,
  PIECE_BYTES,
  zeroCounts,
  type Header,
  type Line,
  type RecordLine,
} from './backupFormat';
import { loadRecords } from './loadRecords';

const LOADING_SHARE = 0.25;

const toText = (line: Header | Line) => `${JSON.stringify(line)}\n`;

class BackupWriter {
  private readonly counts = zeroCounts();
  private file?: OutgoingFile;
  private piece: string;

  constructor(
    private readonly files: DeviceFiles,
    private readonly fileName: string,
    createdAt: string,
  ) {
    this.piece = toText({ app: BACKUP_APP, format: BACKUP_FORMAT, createdAt });
  }

  add(line: RecordLine) {
    this.counts[line.type] += 1;
    this.piece += toText(line);
    if (this.piece.length >= PIECE_BYTES) this.flush();
  }

  finish(): OutgoingFile {
    this.piece += toText({ type: 'end', counts: this.counts });
    return this.flush();
  }

  private flush() {
    try {
      this.file ??= this.files.startBackup(this.fileName);
      this.file.append(this.piece);
    } catch (cause) {
      throw writeFault(cause);
    }
    this.piece = '';
    return this.file;
  }
}

/**
 * Shares every record, or one candidate with their plans and sessions. `leftOut` counts the pages and records
 * that could not be read.
 */
export async function shareBackup(
  { repository, files, clock }: Pick<Services, 'repository' | 'files' | 'clock'>,
  { candidateId, onProgress }: { candidateId?: string; onProgress: OnProgress },
): Promise<{ leftOut: number }> {
  const createdAt = isoNow(clock);
  const stored = await loadRecords(repository, stretch(onProgress, 0, LOADING_SHARE));
  const candidate = stored.candidates.find(({ id }) => id === candidateId);
  if (candidateId !== undefined && !candidate) throw new StorageError('unreadable');

  const isWanted = (record: RawItem) => !candidate || ownerOf(record) === candidate.id;
  const lines: RecordLine[] = [
    ...(candidate ? [candidate] : stored.candidates).map((record) => ({
      type: 'candidate' as const,
      record,
    })),
    ...(candidate ? [] : stored.simulators).map((record) => ({ type: 'simulator' as const, record })),
    ...stored.plans.filter(isWanted).map((record) => ({ type: 'plan' as const, record })),
    ...stored.sessions.filter(isWanted).map((record) => ({ type: 'session' as const, record })),
  ];

  const fileName = `SimRegia ${dayjs(createdAt).format('YYYY-MM-DD')} ${candidate?.name ?? 'backup'}`;
  const writer = new BackupWriter(files, fileName, createdAt);
  const onWritten = stretch(onProgress, LOADING_SHARE, 1);
  const pacer = new Pacer();
  let leftOut = stored.unreadable;
  let sessionsDone = 0;
  const sessionCount = lines.filter(({ type }) => type === 'session').length;

  for (const line of lines) {
    writer.add(line);
    if (line.type === 'session') {
      const log = await repository.loadLog(line.record.id);
      // An entry filed under the wrong session would make a restore refuse the whole file.
      const entries = log.records.filter(({ sessionId }) => sessionId === line.record.id);
      for (const record of entries) writer.add({ type: 'entry', record });
      leftOut += log.unreadable + log.records.length - entries.length;
      onWritten(++sessionsDone / sessionCount);
    }
    if (pacer.isDue) await pacer.giveWay();
  }

  const file = writer.finish();
  onProgress(1);
  await file.share();
  return { leftOut };
}
