import type { LogEntry } from './log';
import { tallyMarks, type Tally } from './marks';
import { byLatestStart } from './ordering';
import { CONDITIONS, SCENARIO_ASPECTS, type Condition } from './scenario';
import { hazardOf } from './schedule';
import { drivenSec, type Session } from './session';
import { sessionTimeline } from './sessionTimeline';
import { DISTURBANCE_KINDS, LIGHTS, type DisturbanceKind, type Light } from './vocabulary';

export interface Progress extends Tally {
  lessons: number;
  drivenSec: number;
  lastNote?: string;
  /** Only the hazards that have a mark: disturbances, then lights. */
  hazards: ({ hazard: DisturbanceKind | Light } & Tally)[];
  notDriven: Condition[];
}

/** A session and those that continue it are one lesson, even after the first of them is deleted. */
function countLessons(sessions: readonly Session[]): number {
  const continuations = new Set(sessions.filter((session) => session.continuedFrom).map(({ id }) => id));
  const origins = sessions.map((session) => session.continuedFrom?.sessionId ?? session.id);
  return new Set(origins.filter((id) => !continuations.has(id))).size;
}

const latestNote = (sessions: readonly Session[]) =>
  sessions
    .filter((session) => session.note?.trim())
    .sort(byLatestStart)[0]
    ?.note?.trim();

function conditionsNotDriven(sessions: readonly Session[], logs: readonly (readonly LogEntry[])[]) {
  const logOf = new Map(logs.map((log) => [log[0]?.sessionId, log]));
  const driven = sessions
    .flatMap((session) => sessionTimeline(session, logOf.get(session.id) ?? []).scenarios)
    .filter((span) => span.toSec > span.fromSec);
  return SCENARIO_ASPECTS.flatMap((aspect): Condition[] =>
    CONDITIONS[aspect].filter((condition) => !driven.some(({ scenario }) => scenario[aspect] === condition)),
  );
}

/** One candidate's progress. The logs, in any order, add the conditions switched to in mid-lesson. */
export function progressOf(
  sessions: readonly Session[],
  logs: readonly (readonly LogEntry[])[] = [],
): Progress {
  const marks = sessions.flatMap((session) => session.marks ?? []);
  const marksAbout = (hazard: DisturbanceKind | Light) =>
    marks.filter(({ about }) => about && hazardOf(about.event) === hazard);
  return {
    lessons: countLessons(sessions),
    drivenSec: sessions.reduce((total, session) => total + drivenSec(session), 0),
    ...tallyMarks(marks),
    lastNote: latestNote(sessions),
    hazards: [...DISTURBANCE_KINDS, ...LIGHTS]
      .map((hazard) => ({ hazard, ...tallyMarks(marksAbout(hazard)) }))
      .filter(({ good, mistakes }) => good + mistakes > 0),
    notDriven: conditionsNotDriven(sessions, logs),
  };
}
