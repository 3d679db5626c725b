import { tallyOf } from '../domain/debrief';
import type { LogEntry } from '../domain/log';
import type { Mark } from '../domain/marks';
import { formatOffset } from '../domain/offsets';
import { fromMessage } from '../domain/problem';
import type { Condition, Scenario } from '../domain/scenario';
import { hazardOf, type LessonEvent } from '../domain/schedule';
import { drivenSec, type Session } from '../domain/session';
import { TRAFFIC_LEVELS, type Light } from '../domain/vocabulary';
import type { Translate } from './i18n';

/** Joins the facts of one line, leaving out those that are not known. */
export const facts = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(' · ');

export function problemText(t: Translate, message: string): string {
  const { code, ...details } = fromMessage(message);
  return t(`problem.${code}`, { replace: details });
}

/** A condition that stands without its label, where "Light" alone would not say traffic. */
export function conditionText(t: Translate, condition: Condition): string {
  const traffic = TRAFFIC_LEVELS.find((level) => level === condition);
  return traffic ? t(`traffic.${traffic}`) : t(`condition.${condition}`);
}

export const scenarioText = (t: Translate, { weather, timeOfDay, traffic }: Scenario) =>
  facts(...[weather, timeOfDay, traffic].map((condition) => conditionText(t, condition)));

export const candidateText = (t: Translate, session: Session) =>
  session.candidateName || t('candidates.deleted');

/** How a session is set up, as pairs of name and value. */
export function setupFacts(t: Translate, { planSnapshot: plan, carLabel, continuedFrom }: Session) {
  const setup: [string, string][] = [
    [t('setup.gearbox'), t(`gearbox.${plan.gearbox}`)],
    [t('setup.car'), carLabel ?? (plan.carCode || '–')],
    [t('setup.language'), t(`language.${plan.language}`)],
    [t('setup.duration'), t('span.minutes', { minutes: plan.durationMin })],
  ];
  if (continuedFrom) setup.push([t('setup.continuedFrom'), formatOffset(continuedFrom.atSec)]);
  return setup;
}

/** A session in four figures. */
export function tallyFacts(t: Translate, session: Session, log: readonly LogEntry[]) {
  const tally = tallyOf(session, log);
  const counted = (['events', 'good', 'mistakes'] as const).map((name) => ({
    name,
    figure: String(tally[name]),
    caption: t(`tally.${name}`, { count: tally[name] }),
  }));
  return [
    { name: 'driven' as const, figure: formatOffset(drivenSec(session)), caption: t('progress.driven') },
    ...counted,
  ];
}

/** A light's name, short enough for a fifth of a phone's width. */
export const lightCaption = (t: Translate, light: Light) =>
  t(light === 'water_temp' || light === 'tyres' ? `hazard.${light}.short` : `hazard.${light}`);

export function eventText(t: Translate, event: LessonEvent, length?: 'short'): string {
  if (event.type === 'disturbance') return facts(t(`hazard.${event.kind}`), String(event.intensity));
  const light = length ? lightCaption(t, event.light) : t(`hazard.${event.light}`);
  return t(`event.${event.type}`, { light });
}

export const markText = (t: Translate, { verdict, about }: Mark) =>
  facts(t(`verdict.${verdict}`), about && t(`hazard.${hazardOf(about.event)}`));

export function entryText(t: Translate, entry: LogEntry): string {
  switch (entry.type) {
    case 'disturbance':
      return eventText(t, { type: entry.type, ...entry.payload });
    case 'failure_on':
    case 'failure_off':
      return eventText(t, { type: entry.type, ...entry.payload });
    case 'missed':
    case 'skipped':
      return eventText(t, entry.payload.event);
    case 'scenario':
      return scenarioText(t, entry.payload);
    case 'pause':
      return entry.payload.reason ? t(`log.pause.${entry.payload.reason}`) : t('state.paused');
    case 'resume':
      return t('log.resume');
    case 'end':
      return entry.payload.reason ? t(`endReason.${entry.payload.reason}`) : t('state.ended');
    case 'link':
      return t(`log.link.${entry.payload.status}`);
    case 'error': {
      const { code, message, count = 1 } = entry.payload;
      return facts(t('log.error', { text: message ?? code }), count > 1 ? `${count}×` : undefined);
    }
  }
}
