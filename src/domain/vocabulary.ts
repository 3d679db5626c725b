export const GEARBOXES = ['manual', 'automatic'] as const;
export const LESSON_LANGUAGES = ['it', 'de'] as const;
export const WEATHERS = ['clear', 'fog', 'rain', 'snow'] as const;
export const TIMES_OF_DAY = ['sunrise', 'day', 'sunset', 'evening', 'night'] as const;
export const TRAFFIC_LEVELS = ['none', 'light', 'moderate', 'intense', 'congested'] as const;
export const LIGHTS = ['water_temp', 'brakes', 'motor', 'drums', 'tyres'] as const;
export const DISTURBANCE_KINDS = ['animal', 'ball', 'phone_call', 'message'] as const;
export const SESSION_STATES = ['connecting', 'ready', 'running', 'paused', 'reconnecting', 'ended'] as const;
export const END_REASONS = ['completed', 'ended_by_instructor', 'connection_lost'] as const;
export const VERDICTS = ['good', 'mistake'] as const;

export type Light = (typeof LIGHTS)[number];
export type DisturbanceKind = (typeof DISTURBANCE_KINDS)[number];
export type SessionState = (typeof SESSION_STATES)[number];
export type EndReason = (typeof END_REASONS)[number];
export type Verdict = (typeof VERDICTS)[number];
