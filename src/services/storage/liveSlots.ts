import * as v from 'valibot';
import { savedLessonSchema, type SavedLesson } from '../../domain/savedLesson';
import type { Session } from '../../domain/session';
import type { History } from './history';
import type { KeySpace } from './keySpace';
import { fitsIn, KEYS, MAX_VALUE_BYTES, pageKey } from './storeFormat';
import { createQueue } from './queue';
import { asFault, StorageError } from './storageError';
import { parseJson } from './storedRecord';

const endedSchema = v.pick(savedLessonSchema, ['session', 'log']);
const logApartSchema = v.object({ session: v.object({ id: v.string() }), logLength: v.number() });

type Lesson = v.InferOutput<typeof endedSchema>;

type Slot = { key: string } & (
  | { state: 'running'; lesson: SavedLesson }
  | { state: 'ended'; lesson: Lesson }
  /** The text is known if it was read and made no sense. */
  | { state: 'unreadable'; lesson?: undefined; text?: string }
);

/**
 * The running session's value. Its key is `simregia:live`, unless that holds another lesson or cannot be read:
 * then it takes the next numbered key, and so never overwrites either.
 */
export class LiveSlots {
  private readonly keyBySession = new Map<string, string>();
  /** Sessions whose end is not stored yet. A full store may hold nothing of them at all. */
  private readonly open = new Map<string, Session>();
  private readonly endedIds = new Set<string>();
  private readonly inTurn = createQueue();

  constructor(
    private readonly space: KeySpace,
    private readonly history: History,
  ) {}

  list() {
    return this.inTurn(() => this.readAll());
  }

  async running(): Promise<Session[]> {
    const stored = (await this.list()).flatMap((slot) =>
      slot.state === 'running' ? slot.lesson.session : [],
    );
    return [...this.open.values(), ...stored.filter(({ id }) => !this.open.has(id))];
  }

  async load(): Promise<SavedLesson | null> {
    const slots = await this.list();
    const [latest] = slots
      .flatMap((slot) => (slot.state === 'running' ? [slot.lesson] : []))
      .sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt));
    if (latest) return latest;
    await this.archiveEnded(slots);
    if (slots.some((slot) => slot.state === 'unreadable')) throw new StorageError('unreadable');
    return null;
  }

  save(lesson: Lesson) {
    return this.inTurn(async () => {
      const { id, state } = lesson.session;
      // A late save would bring a finished lesson back to life.
      if (state !== 'ended' && this.endedIds.has(id)) return;
      if (!this.endedIds.has(id)) this.open.set(id, lesson.session);
      const key = this.keyBySession.get(id) ?? (await this.findKey(id));
      this.keyBySession.set(id, key);

      let text = JSON.stringify(lesson);
      if (!fitsIn(MAX_VALUE_BYTES, text)) {
        await this.history.writeLog(id, lesson.log);
        text = JSON.stringify({ ...lesson, log: undefined, logLength: lesson.log.length });
      }
      await this.space.write(key, text);
      if (state !== 'ended') return;
      this.endedIds.add(id);
      this.open.delete(id);
    });
  }

  /** The first write settles how the lesson ended. From there, the next launch can do the rest. */
  async finish(lesson: Lesson) {
    const { id } = lesson.session;
    if (!this.endedIds.has(id)) {
      await this.save(lesson);
      return this.archive(lesson);
    }
    // A repeat goes by what is stored, from which the candidate may have been deleted since.
    const slot = (await this.list()).find(({ key }) => key === this.keyBySession.get(id));
    if (slot?.state === 'unreadable') throw new StorageError('unreadable');
    if (slot) await this.archive(slot.lesson);
  }

  async recover() {
    await this.archiveEnded(await this.list());
  }

  release(sessionId: string) {
    return this.inTurn(async () => {
      const key = this.keyBySession.get(sessionId);
      if (key) await this.space.withdraw([key]);
      this.keyBySession.delete(sessionId);
    });
  }

  private async archiveEnded(slots: readonly Slot[]) {
    for (const slot of slots) if (slot.state === 'ended') await this.archive(slot.lesson);
  }

  private async archive({ session, log }: Lesson) {
    await this.history.writeLog(session.id, log);
    // If an earlier try got this far, the instructor may have added a note since.
    if (!(await this.history.sessions.has(session.id))) await this.history.sessions.saveAll([session]);
    await this.release(session.id);
  }

  private async findKey(sessionId: string) {
    const taken = [...(await this.readAll()).map(({ key }) => key), ...this.keyBySession.values()];
    let page = 1;
    while (taken.includes(pageKey(KEYS.live, page))) page += 1;
    return this.keyBySession.get(sessionId) ?? pageKey(KEYS.live, page);
  }

  private async readAll() {
    const slots: Slot[] = [];
    for (const key of this.space.pagesOf(KEYS.live)) {
      const text = await this.space.read(key).catch(asFault);
      if (text === null) continue;
      const slot: Slot =
        typeof text === 'string' ? await this.parse(key, text) : { key, state: 'unreadable' };
      if (slot.lesson) this.keyBySession.set(slot.lesson.session.id, key);
      slots.push(slot);
    }
    return slots;
  }

  private async parse(key: string, text: string): Promise<Slot> {
    const value = await this.withLog(parseJson(text));
    const running = v.safeParse(savedLessonSchema, value);
    if (running.success && running.output.session.state !== 'ended') {
      return { key, state: 'running', lesson: running.output };
    }
    const ended = v.safeParse(endedSchema, value);
    return ended.success && ended.output.session.state === 'ended'
      ? { key, state: 'ended', lesson: ended.output }
      : { key, state: 'unreadable', text };
  }

  /** A log too long for one value is under its own keys, where it may be ahead of the rest. */
  private async withLog(value: unknown) {
    if (!v.is(logApartSchema, value)) return value;
    const { records, unreadable } = await this.history.log(value.session.id).load();
    return unreadable > 0 ? undefined : { ...value, log: records.slice(0, value.logLength) };
  }
}
