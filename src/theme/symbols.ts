import type fontAwesome from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome5Free.json';
import type { Condition } from '../domain/scenario';
import type { LessonEvent } from '../domain/schedule';
import type { DisturbanceKind, EndReason, Light, SessionState, Verdict } from '../domain/vocabulary';
import type { MaterialGlyph } from './materialGlyphs';
import type { Tone } from './themes';

/** A number draws that many of four rising bars. */
export type GlyphName = keyof typeof fontAwesome | MaterialGlyph | 0 | 1 | 2 | 3 | 4;

export interface Emblem {
  glyph: GlyphName;
  tone: Tone;
}

export const HAZARD_EMBLEMS: Record<Light | DisturbanceKind, Emblem> = {
  water_temp: { glyph: 'coolant-temperature', tone: 'error' },
  brakes: { glyph: 'car-brake-alert', tone: 'error' },
  motor: { glyph: 'engine', tone: 'warning' },
  drums: { glyph: 'car-brake-worn-linings', tone: 'warning' },
  tyres: { glyph: 'car-tire-alert', tone: 'warning' },
  animal: { glyph: 'paw', tone: 'hazard' },
  ball: { glyph: 'futbol', tone: 'hazard' },
  phone_call: { glyph: 'phone', tone: 'hazard' },
  message: { glyph: 'comment', tone: 'hazard' },
};

export const VERDICT_EMBLEMS: Record<Verdict, Emblem> = {
  good: { glyph: 'check', tone: 'good' },
  mistake: { glyph: 'times', tone: 'error' },
};

export const CONDITION_GLYPHS: Record<Condition, GlyphName> = {
  clear: 'white-balance-sunny',
  fog: 'smog',
  rain: 'cloud-rain',
  snow: 'snowflake',
  sunrise: 'weather-sunset-up',
  day: 'white-balance-sunny',
  sunset: 'weather-sunset-down',
  evening: 'cloud-moon',
  night: 'moon',
  none: 0,
  light: 1,
  moderate: 2,
  intense: 3,
  congested: 4,
};

export const STATE_TONES: Record<SessionState, Tone> = {
  connecting: 'muted',
  ready: 'good',
  running: 'good',
  paused: 'warning',
  reconnecting: 'warning',
  ended: 'muted',
};

export const END_TONES: Record<EndReason, Tone> = {
  completed: 'good',
  ended_by_instructor: 'muted',
  connection_lost: 'error',
};

export function eventEmblem(event: LessonEvent): Emblem {
  if (event.type === 'disturbance') return HAZARD_EMBLEMS[event.kind];
  const emblem = HAZARD_EMBLEMS[event.light];
  return event.type === 'failure_on' ? emblem : { ...emblem, tone: 'muted' };
}
