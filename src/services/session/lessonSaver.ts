import type { SavedLesson } from '../../domain/savedLesson';
import type { Services } from '../services';
import { faultOf, type StorageFault } from '../storage/storageError';
import type { LiveLesson } from './liveLesson';
import { SAVE_EVERY_SEC } from './timings';

type Finished = Pick<LiveLesson, 'session' | 'log'>;

/** Writes one thing at a time, keeps only the newest state of the live lesson, and retries what fails. */
export class LessonSaver {
  private readonly finished: Finished[] = [];
  private live?: SavedLesson;
  private isWriting = false;
  private hasWarned = false;
  private cancelRetry?: () => void;

  constructor(
    private readonly services: Pick<Services, 'repository' | 'clock'>,
    private readonly warn: (fault: StorageFault) => void,
  ) {}

  save(lesson: SavedLesson) {
    this.live = lesson;
    void this.flush();
  }

  /** Resolves after the first try, and says whether that was enough. */
  async finish(lesson: Finished): Promise<boolean> {
    if (this.live?.session.id === lesson.session.id) this.live = undefined;
    this.finished.push(lesson);
    // The warning of half an hour ago is forgotten, and closing the app now would lose the lesson.
    this.hasWarned = false;
    await this.flush();
    return !this.finished.includes(lesson);
  }

  private async flush() {
    if (this.isWriting) return;
    this.isWriting = true;
    this.cancelRetry?.();
    try {
      while (this.finished.length > 0 || this.live) await this.writeNext();
      this.hasWarned = false;
    } catch (error) {
      this.cancelRetry = this.services.clock.after(SAVE_EVERY_SEC * 1000, () => void this.flush());
      if (!this.hasWarned) this.warn(faultOf(error));
      this.hasWarned = true;
    } finally {
      this.isWriting = false;
    }
  }

  /** Finished lessons go first: until then the live value, which the next lesson replaces, is their only copy. */
  private async writeNext() {
    const { live, finished, services } = this;
    if (finished[0]) {
      await services.repository.finishLive(finished[0].session, finished[0].log);
      finished.shift();
    } else if (live) {
      await services.repository.saveLive(live);
      if (this.live === live) this.live = undefined;
    }
  }
}
