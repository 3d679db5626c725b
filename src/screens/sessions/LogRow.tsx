import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import EventLine from '../../components/EventLine';
import Tappable from '../../components/Tappable';
import { isHazard, tagOf, type Moment } from '../../domain/debrief';
import { sentEvent, type LogEntry } from '../../domain/log';
import { formatOffset } from '../../domain/offsets';
import { entryText, facts, markText } from '../../i18n/phrases';
import { CONDITION_GLYPHS, eventEmblem, VERDICT_EMBLEMS, type Emblem } from '../../theme/symbols';

const TAG_TONES = { plan: 'muted', manual: 'accent', missed: 'error', skipped: 'text' } as const;

function entryEmblem(entry: LogEntry): Emblem {
  switch (entry.type) {
    case 'missed':
    case 'skipped':
      return { ...eventEmblem(entry.payload.event), tone: 'muted' };
    case 'scenario':
      return { glyph: CONDITION_GLYPHS[entry.payload.weather], tone: 'muted' };
    case 'link':
      return entry.payload.status === 'lost'
        ? { glyph: 'unlink', tone: 'warning' }
        : { glyph: 'link', tone: 'good' };
    case 'error':
      return { glyph: 'exclamation-triangle', tone: 'error' };
    case 'pause':
      return { glyph: 'pause', tone: 'muted' };
    case 'resume':
      return { glyph: 'play', tone: 'muted' };
    default: {
      const event = sentEvent(entry);
      return event ? eventEmblem(event) : { glyph: 'flag-checkered', tone: 'muted' };
    }
  }
}

/** A line of the log. Marks, and the hazards that can take one, open a menu. */
export default function LogRow({ moment, onOpen }: { moment: Moment; onOpen: (title: string) => void }) {
  const { t } = useTranslation();
  const isMark = 'mark' in moment;
  const text = isMark ? markText(t, moment.mark) : entryText(t, moment.entry);
  const tag = isMark ? undefined : tagOf(moment.entry);
  const line = (
    <EventLine
      atSec={moment.atSec}
      emblem={isMark ? VERDICT_EMBLEMS[moment.mark.verdict] : entryEmblem(moment.entry)}
      text={text}
    >
      {tag && <Badge text={t(`eventStatus.${tag}`)} tone={TAG_TONES[tag]} />}
    </EventLine>
  );
  if (!isMark && !isHazard(moment.entry)) return <View accessible>{line}</View>;

  const title = facts(formatOffset(moment.atSec), text);
  return (
    <Tappable label={facts(title, tag && t(`eventStatus.${tag}`))} onPress={() => onOpen(title)}>
      {line}
    </Tappable>
  );
}
