/** For the socket to open and `hello` to be answered. */
export const HELLO_TIMEOUT_MS = 5_000;
export const START_TIMEOUT_MS = 30_000;
/** After any `start.ack`, since a scene may be loading. */
export const FIRST_TICK_MS = 30_000;
/** Neither phone platform pings, so only silence gives a dead link away. */
export const SILENCE_MS = 4_000;
export const RETRY_MS = 2_000;
export const GIVE_UP_MS = 60_000;
/** How often the session looks at the clock while it waits with no ticks. */
export const PULSE_MS = 1_000;
export const PROBE_EVERY_MS = 10_000;

export const SAVE_EVERY_SEC = 5;
/** How far past its saved cursor a killed app may have sent disturbances. */
export const UNSAVED_SEC = SAVE_EVERY_SEC + 1;
/** A disturbance that is later than this is missed. */
export const MAX_OVERDUE_SEC = 5;
/** A larger step in a simulator's time is taken, after a reconnect, for a restart of its clock. */
export const CLOCK_JUMP_SEC = 2;
/** A simulator may close the link itself when the time is up. */
export const FINAL_STRETCH_SEC = 2;
export const EVENT_CUE_SEC = 5;
export const END_CUE_SEC = 120;
