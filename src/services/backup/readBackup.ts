import * as v from 'valibot';
import type { PickedFile } from '../files/deviceFiles';
import { fitsIn, MAX_RECORD_BYTES, MAX_STORE_BYTES, MAX_VALUE_BYTES } from '../storage/storeFormat';
import { Pacer, type OnProgress } from '../storage/pacing';
import { parseJson } from '../storage/storedRecord';
import {
  BACKUP_APP,
  BACKUP_FORMAT,
  headerSchema,
  lineSchema,
  PIECE_BYTES,
  putTimesInUtc,
  signatureSchema,
  zeroCounts,
  type Header,
  type RecordLine,
} from './backupFormat';
import { BackupRefusal } from './backupRefusal';

/** Checks a file's lines, in order, against the format and against each other. */
class LineChecker {
  private readonly counts = zeroCounts();
  private readonly recordIds = new Set<string>();
  private readonly entryIds = new Set<string>();
  private sessionId?: string;
  private header?: Header;
  private hasEnded = false;
  private lineNumber = 0;

  /** The record on the next line, if it holds one. */
  take(rawText: string): RecordLine | undefined {
    this.lineNumber += 1;
    const text = rawText.trim();
    if (text === '') return undefined;
    if (!this.header) {
      this.header = this.readHeader(text);
      putTimesInUtc(this.header);
      return undefined;
    }

    const result = v.safeParse(lineSchema, parseJson(text), { abortEarly: true });
    if (!result.success || this.hasEnded) throw this.refusal();
    const line = result.output;
    if (line.type === 'end') {
      if (Object.entries(this.counts).some(([type, count]) => line.counts[type] !== count))
        throw this.refusal();
      this.hasEnded = true;
      return undefined;
    }
    const isStorable =
      fitsIn(MAX_RECORD_BYTES, text) || fitsIn(MAX_RECORD_BYTES, JSON.stringify(line.record));
    if (!isStorable || !this.isInPlace(line)) throw this.refusal();
    if (line.type !== 'entry') putTimesInUtc(line.record);
    this.counts[line.type] += 1;
    return line;
  }

  /** Takes whatever follows the last line break. */
  finish(rest: string): Header {
    const isHalfALine = this.header
      ? !this.hasEnded && parseJson(rest) === undefined
      : beginsLikeBackup(rest) && !rest.includes('}');
    if (isHalfALine) throw new BackupRefusal('cutOff');
    this.take(rest);
    if (!this.header) throw this.refusal();
    if (!this.hasEnded) throw new BackupRefusal('cutOff');
    return this.header;
  }

  refusal(linesAhead = 0) {
    return this.header
      ? new BackupRefusal('damaged', this.lineNumber + linesAhead)
      : new BackupRefusal('otherKind');
  }

  private readHeader(text: string): Header {
    const value = parseJson(text);
    if (v.is(headerSchema, value)) return value;
    if (v.is(signatureSchema, value) && value.format > BACKUP_FORMAT) throw new BackupRefusal('newerFormat');
    throw beginsLikeBackup(text) ? new BackupRefusal('damaged', this.lineNumber) : this.refusal();
  }

  /** No record comes twice, and a log's entries follow their session. */
  private isInPlace({ type, record }: RecordLine): boolean {
    if (type === 'entry') return record.sessionId === this.sessionId && addNew(this.entryIds, record.id);
    this.sessionId = type === 'session' ? record.id : undefined;
    this.entryIds.clear();
    return addNew(this.recordIds, `${type} ${record.id}`);
  }
}

const beginsLikeBackup = (text: string) => text.startsWith(`{"app":"${BACKUP_APP}"`);

const addNew = (ids: Set<string>, id: string) => ids.size < ids.add(id).size;

const LINE_FEED = 0x0a;

/** Reads a backup in pieces and hands on each record. Rejects with a `BackupRefusal` at the first fault. */
export async function readBackup(
  file: PickedFile,
  onProgress: OnProgress,
  onRecord: (line: RecordLine) => Promise<void> | void,
): Promise<Header> {
  if (file.size > MAX_STORE_BYTES) throw new BackupRefusal('tooLarge');
  // Fatal, so that a file saved in another encoding is refused and no name comes back garbled.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const checker = new LineChecker();
  const pacer = new Pacer();
  const decode = (bytes: Uint8Array, options?: { stream: boolean }) => {
    try {
      return decoder.decode(bytes, options);
    } catch {
      throw checker.refusal(1);
    }
  };

  let rest = new Uint8Array();
  for (let offset = 0; offset < file.size;) {
    const piece = await file.read(offset, Math.min(PIECE_BYTES, file.size - offset));
    if (piece.length === 0) break;
    offset += piece.length;
    const bytes = new Uint8Array(rest.length + piece.length);
    bytes.set(rest);
    bytes.set(piece, rest.length);

    let start = 0;
    for (let end; (end = bytes.indexOf(LINE_FEED, start)) >= 0; start = end + 1) {
      const line = checker.take(decode(bytes.subarray(start, end)));
      const saving = line && onRecord(line);
      if (saving) await saving;
      if (pacer.isDue) await pacer.giveWay();
    }
    rest = bytes.subarray(start);
    if (rest.length > MAX_VALUE_BYTES) throw checker.refusal(1);
    onProgress(offset / file.size);
  }
  // As a stream, since a file may be cut off in the middle of a character.
  return checker.finish(decode(rest, { stream: true }));
}
