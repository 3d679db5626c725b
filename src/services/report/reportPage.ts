import dayjs from 'dayjs';
import { momentsOf, tagOf, type Moment } from '../../domain/debrief';
import type { LogEntry } from '../../domain/log';
import { formatOffset } from '../../domain/offsets';
import type { Session } from '../../domain/session';
import { openingScenario } from '../../domain/sessionTimeline';
import { fullMomentText } from '../../i18n/dates';
import { i18n, type Translate } from '../../i18n/i18n';
import {
  candidateText,
  entryText,
  facts,
  markText,
  scenarioText,
  setupFacts,
  tallyFacts,
} from '../../i18n/phrases';
import { html } from './markup';
import { MARK_SIGNS, reportChart } from './reportChart';
import { reportStyles } from './reportStyles';

const term = (name: string, value: string) =>
  html`<div>
    <dt>${name}</dt>
    <dd>${value}</dd>
  </div>`;

function logRow(t: Translate, moment: Moment) {
  const isMark = 'mark' in moment;
  const text = isMark
    ? `${MARK_SIGNS[moment.mark.verdict]} ${markText(t, moment.mark)}`
    : entryText(t, moment.entry);
  const tag = !isMark && tagOf(moment.entry);
  return html`<li>
    <span class="muted">${formatOffset(moment.atSec)}</span
    ><span class="what ${isMark && moment.mark.verdict}">${text}</span
    ><span class="muted">${tag && t(`eventStatus.${tag}`)}</span>
  </li>`;
}

/** One session as a page to print. It is in the lesson's language, since the candidate reads it. */
export function reportPage(session: Session, log: readonly LogEntry[]) {
  const { planSnapshot: plan, startedAt, simulatorName, endReason, note } = session;
  const t = i18n.getFixedT(plan.language);
  const candidate = candidateText(t, session);
  const title = `${t('report.title')} ${candidate} ${dayjs(startedAt).format('YYYY-MM-DD')}`;
  const ending = endReason ? t(`endReason.${endReason}`) : undefined;

  const page = html`<!doctype html>
    <html lang="${plan.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${reportStyles}
      </head>
      <body>
        <header>
          <span>${t('report.title')}</span><span>Sim<b>Regia</b></span>
        </header>
        <h1>${candidate}</h1>
        <p><b>${plan.title}</b> · ${scenarioText(t, openingScenario(session))}</p>
        <p class="muted">${facts(fullMomentText(t, startedAt), simulatorName, ending)}</p>
        <dl>${setupFacts(t, session).map(([name, value]) => term(name, value))}</dl>
        <dl class="tally">
          ${tallyFacts(t, session, log).map(({ caption, figure }) => term(caption, figure))}
        </dl>
        <h2>${t('report.timeline')}</h2>
        ${reportChart(t, session, log)}
        ${
          note &&
          html`<h2>${t('sessions.note')}</h2>
            <p class="note">${note}</p>`
        }
        <h2>${t('log.title')}</h2>
        <ol>
          ${momentsOf(session, log).map((moment) => logRow(t, moment))}
        </ol>
        <footer>
          <p>${t('report.instructorSignature')}</p>
          <p>${t('report.candidateSignature')}</p>
        </footer>
      </body>
    </html>`;
  return { title, page: page.source };
}
