import { newId } from '../ids';
import type { LogEntry } from '../log';
import type { Scenario } from '../scenario';
import type { DisturbanceKind, Light } from '../vocabulary';

export const SESSION_ID = newId();

/** The scenario of `aPlan`. */
export const CLEAR_DAY: Scenario = { weather: 'clear', timeOfDay: 'day', traffic: 'light' };

const at = (atSec: number) => ({ id: newId(), sessionId: SESSION_ID, atSec, source: 'manual' }) as const;

export const fired = (atSec: number, kind: DisturbanceKind = 'ball', intensity = 3): LogEntry => ({
  ...at(atSec),
  type: 'disturbance',
  payload: { kind, intensity },
});

export const lit = (atSec: number, light: Light = 'brakes'): LogEntry => ({
  ...at(atSec),
  type: 'failure_on',
  payload: { light },
});

export const cleared = (atSec: number, light: Light = 'brakes'): LogEntry => ({
  ...at(atSec),
  type: 'failure_off',
  payload: { light },
});

export const changed = (atSec: number, change: Partial<Scenario>): LogEntry => ({
  ...at(atSec),
  type: 'scenario',
  payload: { ...CLEAR_DAY, ...change },
});

export const unsent = (atSec: number, type: 'missed' | 'skipped'): LogEntry => ({
  ...at(atSec),
  type,
  payload: { event: { type: 'disturbance', kind: 'animal', intensity: 2 }, eventKey: 'd0.0' },
});

export const withoutIds = <Row extends { id: string }>(rows: readonly Row[]) =>
  rows.map(({ id, ...row }) => row);
