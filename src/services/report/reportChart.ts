import { formatOffset } from '../../domain/offsets';
import { durationSec } from '../../domain/plan';
import { newCondition } from '../../domain/scenario';
import type { LogEntry } from '../../domain/log';
import type { Session } from '../../domain/session';
import { sessionTimeline } from '../../domain/sessionTimeline';
import { DISTURBANCE_KINDS, LIGHTS, VERDICTS } from '../../domain/vocabulary';
import type { Translate } from '../../i18n/i18n';
import { conditionText } from '../../i18n/phrases';
import { html, type Markup } from './markup';

export const MARK_SIGNS = { good: '✓', mistake: '✗' };

/** The lesson along its time, with a named lane for each hazard, so that it reads in black and white. */
export function reportChart(t: Translate, session: Session, log: readonly LogEntry[]): Markup {
  const totalSec = durationSec(session.planSnapshot);
  const { scenarios, disturbances, failures } = sessionTimeline(session, log);
  const share = (seconds: number) => `${((seconds / totalSec) * 100).toFixed(2)}%`;
  const at = (atSec: number) => `left: ${share(atSec)}`;
  const over = (fromSec: number, toSec = session.elapsedSec) =>
    `${at(fromSec)}; width: ${share(toSec - fromSec)}`;
  const lane = (name: string, items: Markup[]) =>
    items.length > 0 &&
    html`<div class="muted">${name}</div>
      <div class="lane">${items}</div>`;

  const stretches = scenarios.map(({ fromSec, toSec, scenario }, index) => {
    const condition = conditionText(t, newCondition(scenario, scenarios[index - 1]?.scenario));
    return html`<span class="stretch" style="${over(fromSec, toSec)}">${condition}</span>`;
  });
  const disturbanceLanes = DISTURBANCE_KINDS.map((kind) => {
    const firings = disturbances.filter((firing) => firing.kind === kind);
    return lane(
      t(`hazard.${kind}`),
      firings.map(({ atSec }) => html`<i class="span" style="${at(atSec)}"></i>`),
    );
  });
  const lightLanes = LIGHTS.map((light) => {
    const spans = failures.filter((failure) => failure.light === light);
    return lane(
      t(`hazard.${light}`),
      spans.map((span) => html`<i class="span light" style="${over(span.atSec, span.clearAtSec)}"></i>`),
    );
  });
  const markLanes = VERDICTS.map((verdict) => {
    const marks = (session.marks ?? []).filter((mark) => mark.verdict === verdict);
    return lane(
      t(`verdict.${verdict}`),
      marks.map(({ atSec }) => html`<b class="${verdict}" style="${at(atSec)}">${MARK_SIGNS[verdict]}</b>`),
    );
  });
  const axis = [0, totalSec / 2, totalSec].map((atSec) => html`<span>${formatOffset(atSec)}</span>`);

  const lanes = [lane(t('scenario.title'), stretches), disturbanceLanes, lightLanes, markLanes];
  return html`<div class="chart">
    ${lanes}
    <div class="axis muted">${axis}</div>
  </div>`;
}
