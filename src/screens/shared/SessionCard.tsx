import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Headline from '../../components/Headline';
import Tappable from '../../components/Tappable';
import { formatOffset } from '../../domain/offsets';
import { drivenSec, type Session } from '../../domain/session';
import { clockText, momentText } from '../../i18n/dates';
import { facts } from '../../i18n/phrases';
import { useStack } from '../../navigation/routes';
import { layout } from '../../theme/metrics';
import EndBadge from './EndBadge';

interface Props {
  session: Session;
  /** Given in the history, where the day stands in a heading. On a candidate's own page the plan leads. */
  candidateName?: string;
}

export default memo(function SessionCard({ session, candidateName }: Props) {
  const { t } = useTranslation();
  const stack = useStack();
  const { id, planSnapshot, startedAt, endReason } = session;
  const driven = t('sessions.driven', { time: formatOffset(drivenSec(session)) });
  const title = candidateName ?? planSnapshot.title;
  const details =
    candidateName === undefined
      ? [facts(momentText(t, startedAt), driven)]
      : [planSnapshot.title, facts(clockText(startedAt), driven)];
  return (
    <Tappable
      label={facts(title, ...details, endReason ? t(`endReason.${endReason}`) : undefined)}
      onPress={() => stack.navigate('Session', { sessionId: id })}
      style={layout.grow}
    >
      <Card style={[layout.grow, layout.middle]}>
        <Headline title={title} detail={details.join('\n')}>
          <EndBadge reason={endReason} />
        </Headline>
      </Card>
    </Tappable>
  );
});
