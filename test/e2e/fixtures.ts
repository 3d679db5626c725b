import { test as base, expect } from '@playwright/test';
import type { LessonPlan } from '../../src/domain/plan';
import { Instructor } from '../browser/instructor';
import { serveExport } from '../browser/serveExport';
import { aCandidate, aPlan, aSimulator } from '../builders';
import { schoolEntries, type School } from '../school';
import { Device } from '../browser/device';
import { Room } from '../browser/room';

interface Fixtures {
  app: Instructor;
  device: Device;
  room: Room;
  /** Opens the app with Room 1, Test Candidate and one plan of theirs. */
  openWithPlan: (plan?: Partial<LessonPlan>, more?: (plan: LessonPlan) => Partial<School>) => Promise<void>;
  editPlan: (plan: Partial<LessonPlan>) => Promise<void>;
  /** Starts a lesson in which time passes only when the test moves the stand-in's clock or the page's. */
  startByHand: (plan?: Partial<LessonPlan>) => Promise<void>;
}

export const test = base.extend<Fixtures, { origin: string }>({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await serveExport();
      await provide(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],

  async app({ page }, provide) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // The browser itself reports each simulator that is down.
      const isOurs = !message.text().startsWith('WebSocket connection to');
      if (message.type() === 'error' && isOurs) errors.push(message.text());
    });
    await provide(new Instructor(page));
    expect(errors).toEqual([]);
  },

  device: ({ page, origin }, provide) => provide(new Device(page, origin)),

  // eslint-disable-next-line no-empty-pattern -- As above.
  async room({}, provide) {
    const room = new Room();
    await room.switchOn();
    await provide(room);
    await room.switchOff();
    expect(room.simulator.rejected).toEqual([]);
  },

  openWithPlan: ({ device, room }, provide) =>
    provide(async (overrides, more) => {
      const candidate = aCandidate();
      const plan = aPlan({ candidateId: candidate.id, ...overrides });
      const simulators = [aSimulator({ port: room.port })];
      const school = { candidates: [candidate], plans: [plan], simulators, sessions: [], logs: new Map() };
      await device.open(await schoolEntries({ ...school, ...more?.(plan) }));
    }),

  editPlan: ({ app, openWithPlan }, provide) =>
    provide(async (plan) => {
      await openWithPlan(plan);
      await app.openCard('Test Candidate');
      await app.openCard('Test plan');
    }),

  startByHand: ({ app, device, room, openWithPlan }, provide) =>
    provide(async (plan) => {
      room.simulator.behave({ tickMs: null, ticksWhilePaused: false });
      await app.page.clock.install();
      await openWithPlan(plan);
      await app.startLesson();
      await device.stopClock();
    }),
});

export { expect };
