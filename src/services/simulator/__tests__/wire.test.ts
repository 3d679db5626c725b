import fc from 'fast-check';
import { BAD_FRAMES } from '../../../../test/standins/simulator/behaviour';
import { decode, encode } from '../wire';

const read = (message: unknown) => decode(JSON.stringify(message));

test('hello names the protocol', () => {
  expect(encode({ type: 'hello', controllerId: 'c' })).toBe(
    '{"type":"hello","controllerId":"c","protocol":1}',
  );
});

test('unknown fields are ignored, and fractional seconds floored', () => {
  expect(read({ type: 'tick', elapsedSec: 59.98, speed: 50 })).toEqual({ type: 'tick', elapsedSec: 59 });
  const car = { code: 'van', label: 'Van' };
  const ack = { type: 'hello.ack', model: 'S1', cars: [car] };
  expect(read({ ...ack, cars: [{ ...car, seats: 3 }], firmware: 2 })).toEqual(ack);
});

test('an error is read with its message absent or null', () => {
  expect(read({ type: 'error', code: 'busy' })).toMatchObject({ code: 'busy' });
  expect(read({ type: 'error', code: 'busy', message: null })).toMatchObject({ code: 'busy' });
});

test('the size of a frame is counted in bytes', () => {
  expect(read({ type: 'start.ack', padding: 'u'.repeat(40_000) })).toBeDefined();
  expect(read({ type: 'start.ack', padding: 'ü'.repeat(40_000) })).toBeUndefined();
});

test('a bad frame is no message', () => {
  const ticks = ['-1', '1e999', 'null'].map((value) => `{"type":"tick","elapsedSec":${value}}`);
  const frames = [...BAD_FRAMES, ...ticks, '', '[]', '['.repeat(60_000), new ArrayBuffer(4), undefined];
  expect(frames.filter(decode)).toEqual([]);
});

test('whatever a tick holds, only a whole second comes out', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (elapsedSec) => {
      const tick = read({ type: 'tick', elapsedSec });
      return !tick || (tick.type === 'tick' && Number.isInteger(tick.elapsedSec) && tick.elapsedSec >= 0);
    }),
    { seed: 1, numRuns: 500 },
  );
});
