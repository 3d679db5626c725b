import { expect } from '@playwright/test';
import type { Texts } from '../../src/i18n/en';
import type { Instructor } from '../browser/instructor';
import type { Room } from '../browser/room';

const sixty = (text: string) => text.padEnd(60, 'n').slice(0, 60);
const CANDIDATE = sixty('Maximiliane Oberrauch-D’Alessandro von Unterweger zu Kaltern');
const SIMULATOR = sixty('Simulatorraum im zweiten Untergeschoss neben dem Theoriesaal');
const TITLE = sixty('Prüfungsvorbereitung bei Dämmerung auf der Mendelpassstraße!');

/**
 * Goes from a fresh install through every screen, sheet and dialog, in any language and with the longest
 * names allowed, and calls `visit` at each.
 */
export async function tour(
  app: Instructor,
  room: Room,
  texts: Texts,
  visit: (stop: string) => Promise<void>,
) {
  const startOf = (key: keyof Texts) => new RegExp(`^${texts[key].split('{{')[0]}`);
  const tap = (key: keyof Texts, role?: 'tab' | 'switch' | 'radio') => app.tap(texts[key], role);
  const type = (key: keyof Texts, text: string) => app.field(texts[key]).fill(text);
  const menu = () => app.tap(startOf('common.actionsFor'));
  /** Waits for a text that tells the stop has been reached, and for its sheet to come to rest. */
  async function stop(name: string, key: keyof Texts) {
    await expect(app.text(startOf(key)).first()).toBeVisible();
    const close = app.button(texts['common.close']);
    if (await close.count()) await close.click({ trial: true });
    await visit(name);
  }

  await stop('no-candidates', 'candidates.empty');
  await tap('simulators.title', 'tab');
  await stop('no-simulators', 'simulators.empty');
  await tap('sessions.title', 'tab');
  await stop('no-sessions', 'sessions.empty');
  await tap('sessions.chooseCandidate');
  await tap('common.add');
  await tap('common.save');
  await stop('candidate-error', 'problem.required');
  await type('common.name', CANDIDATE);
  await type('candidates.notes', TITLE);
  await tap('common.close');
  await stop('discard', 'discard.message');
  await tap('discard.keep');
  await tap('common.save');
  await app.openCard(CANDIDATE);
  await stop('no-plans', 'plans.empty');

  await tap('plans.new');
  await stop('new-plan', 'plans.starters');
  await tap('starter.breakdowns');
  await type('editor.title', TITLE);
  await tap('condition.sunset', 'radio');
  await tap('condition.congested', 'radio');
  await stop('editor', 'editor.setup');
  await tap('editor.add.failures');
  await app.button(texts['editor.removeRow']).hover();
  await stop('failure-row', 'editor.light');
  await tap('editor.add.disturbances');
  await type('editor.repeat', '2');
  await tap('common.save');
  await stop('row-error', 'problem.intervalRequired');
  await type('editor.at', '30');
  await type('editor.intervalSec', '200');
  await tap('common.save');

  await tap('plans.start');
  await tap('simulators.add');
  await type('common.name', SIMULATOR);
  await type('simulators.host', 'sim_1');
  await tap('common.save');
  await stop('simulator-error', 'problem.hostName');
  await type('simulators.host', `127.0.0.1:${room.port}`);
  await tap('common.save');
  await stop('picker', 'status.online');
  await app.tap(SIMULATOR);
  await stop('ready', 'console.pickCar');
  await app.tap('Estate');
  await tap('console.start');
  await expect(app.linkState).toHaveText(texts['state.running']);
  room.simulator.advance(305);
  await tap('hazard.brakes', 'switch');
  await tap('hazard.animal');
  await stop('console', 'state.running');
  await app.openCard('07:10');
  await tap('verdict.mistake');
  await stop('marked', 'common.undo');
  // A tablet shows the choices all the time.
  if (await app.button(texts['scenario.traffic']).count()) await tap('scenario.traffic');
  await stop('scenario', 'scenario.traffic');
  await tap('condition.light', 'radio');
  room.simulator.behave({ down: true });
  await stop('reconnecting', 'state.reconnecting');
  await tap('console.end');
  await stop('end', 'console.endMessage');
  await tap('console.endConfirm');

  await stop('debrief', 'console.stopByHand');
  await tap('common.dismiss');
  await type('sessions.note', TITLE);
  await tap('marks.add');
  await stop('add-mark', 'marks.mark');
  await tap('common.close');
  await tap('sessions.runAgain');
  await app.tap(SIMULATOR);
  await stop('refused', 'console.couldNotStart');
  room.simulator.restart();
  room.simulator.behave({ down: false });
  await tap('common.tryAgain');
  await tap('console.start');
  await tap('console.pause');
  await stop('paused', 'state.paused');
  await tap('common.back');
  await tap('common.back');
  await stop('candidate', 'progress.notDriven');
  await menu();
  await stop('menu', 'common.inLiveSession');
  await tap('common.close');
  await tap('common.back');

  await stop('candidates', 'candidates.lastLesson');
  await tap('simulators.title', 'tab');
  await stop('simulators', 'simulators.test');
  await tap('sessions.title', 'tab');
  await stop('sessions', 'endReason.ended_by_instructor');
  await tap('settings.title');
  await stop('settings', 'settings.preferences');
  await app.pickBackup(await app.download(texts['backup.action']), texts['restore.action']);
  await stop('restore', 'restore.message');
}
