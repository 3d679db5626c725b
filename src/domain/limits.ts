export interface Range {
  min: number;
  max: number;
}

export const LIMITS = {
  nameLength: 60,
  candidateNotesLength: 500,
  sessionNoteLength: 2000,
  rowsPerTimeline: 50,
  marksPerSession: 500,
  durationMin: { min: 5, max: 120 },
  intensity: { min: 1, max: 5 },
  repeat: { min: 0, max: 10 },
  intervalSec: { min: 10, max: 600 },
  port: { min: 1, max: 65535 },
} as const;
