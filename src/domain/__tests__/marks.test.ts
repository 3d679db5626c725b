import { createMark } from '../marks';
import { changed, cleared, fired, lit, unsent } from './entries';

it('stamps the moment and repeats the event that it is about', () => {
  const call = fired(60, 'phone_call', 4);
  expect(createMark('mistake', 64, [call])).toMatchObject({
    verdict: 'mistake',
    atSec: 64,
    about: { entryId: call.id, event: { type: 'disturbance', kind: 'phone_call', intensity: 4 } },
  });
});

it('reaches back 30 s, and not forward', () => {
  const isAttached = (atSec: number) => 'about' in createMark('good', atSec, [fired(60)]);
  expect([59, 60, 90, 91].map(isAttached)).toEqual([false, true, true, false]);
});

it('belongs to the latest disturbance or light, and to the last sent within a second', () => {
  const log = [fired(50), fired(60), lit(60, 'motor'), fired(58), fired(70)];
  expect(createMark('good', 65, log).about?.event).toEqual({ type: 'failure_on', light: 'motor' });
});

it('never belongs to a clear, a scenario change or an event that was not sent', () => {
  const log = [cleared(60), changed(61, { weather: 'fog' }), unsent(62, 'missed'), unsent(63, 'skipped')];
  expect(createMark('mistake', 65, log).about).toBeUndefined();
});
