import * as v from 'valibot';
import { logEntrySchema, type LogEntry } from '../../domain/log';
import { sessionSchema, type Session } from '../../domain/session';
import type { KeySpace } from './keySpace';
import { KEYS, pageKey, paginate } from './storeFormat';
import { Pacer } from './pacing';
import { PagedCollection } from './pagedCollection';
import { parseJson } from './storedRecord';

/** The log keys that a restore is about to create, by session id. */
const restoringSchema = v.record(v.string(), v.array(v.pipe(v.string(), v.startsWith(KEYS.log('')))));

/** Past sessions and their logs. A log is written before its session, so a listed session has its log. */
export class History {
  readonly sessions: PagedCollection<Session>;

  constructor(private readonly space: KeySpace) {
    this.sessions = new PagedCollection(space, KEYS.sessions, sessionSchema);
  }

  log(sessionId: string) {
    return new PagedCollection(this.space, KEYS.log(sessionId), logEntrySchema);
  }

  /** For a lesson's own log, which only grows and so covers whatever was written of it before. */
  writeLog(sessionId: string, log: readonly LogEntry[]) {
    return this.space.writeAll(logPages(sessionId, log));
  }

  removeLogs(sessionIds: readonly string[]) {
    return this.space.remove(sessionIds.flatMap((id) => this.space.pagesOf(KEYS.log(id))));
  }

  async restore(sessions: readonly Session[], logs: ReadonlyMap<string, readonly LogEntry[]>) {
    const pacer = new Pacer();
    const newPages: [string, string][] = [];
    const newKeys: v.InferOutput<typeof restoringSchema> = {};
    for (const [id, log] of logs) {
      await pacer.giveWay();
      if (this.space.has(KEYS.log(id))) {
        await this.mendLog(id, log);
      } else {
        const pages = logPages(id, log);
        newPages.push(...pages);
        newKeys[id] = pages.map(([key]) => key);
      }
    }
    if (newPages.length === 0) return this.sessions.saveAll(sessions);

    try {
      await this.space.write(KEYS.restoring, JSON.stringify(newKeys));
      // One batch, because iOS rewrites its list of all keys for every call that adds one.
      await this.space.writeAll(newPages);
      await pacer.giveWay();
      await this.sessions.saveAll(sessions);
    } finally {
      await this.withdrawOrphans(newKeys);
    }
  }

  /** Takes back the logs that an interrupted restore wrote ahead of their sessions. */
  async recover() {
    if (!this.space.has(KEYS.restoring)) return;
    const newKeys = parseJson((await this.space.read(KEYS.restoring)) ?? '');
    if (v.is(restoringSchema, newKeys)) await this.withdrawOrphans(newKeys);
  }

  private async withdrawOrphans(newKeys: v.InferOutput<typeof restoringSchema>) {
    const orphans = await this.sessions.lacking(Object.keys(newKeys));
    await this.space.withdraw([...orphans.flatMap((id) => newKeys[id] ?? []), KEYS.restoring]);
  }

  private async mendLog(sessionId: string, entries: readonly LogEntry[]) {
    const log = this.log(sessionId);
    const present = new Set((await log.load()).records.map(({ id }) => id));
    await log.saveAll(entries.filter(({ id }) => !present.has(id)));
  }
}

const logPages = (sessionId: string, log: readonly LogEntry[]) =>
  Array.from(paginate(log), (entries, index): [string, string] => [
    pageKey(KEYS.log(sessionId), index + 1),
    JSON.stringify(entries),
  ]);
