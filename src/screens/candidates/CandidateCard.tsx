import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Disc from '../../components/Disc';
import Glyph from '../../components/Glyph';
import Headline from '../../components/Headline';
import Tappable from '../../components/Tappable';
import { initials, type Candidate } from '../../domain/candidate';
import { useHistory, usePlans } from '../../hooks/useStores';
import { dayText } from '../../i18n/dates';
import { facts } from '../../i18n/phrases';
import { useStack } from '../../navigation/routes';
import { isWhole, plansOf, sessionsOf } from '../../store/selectors';
import { layout } from '../../theme/metrics';

export default memo(function CandidateCard({ candidate: { id, name } }: { candidate: Candidate }) {
  const { t } = useTranslation();
  const stack = useStack();
  const planCount = usePlans((state) => plansOf(id)(state).length);
  const lastLessonAt = useHistory((state) => sessionsOf(id)(state)[0]?.startedAt);
  // "None" stays blank until it is known.
  const knowsPlans = usePlans(isWhole) || planCount > 0;
  const noLessons = useHistory(isWhole) ? t('candidates.noLessons') : '';

  const plans = knowsPlans ? t('candidates.plans', { count: planCount }) : undefined;
  const detail = lastLessonAt ? t('candidates.lastLesson', { day: dayText(t, lastLessonAt) }) : noLessons;
  return (
    <Tappable
      label={facts(name, detail, plans)}
      onPress={() => stack.navigate('Candidate', { candidateId: id })}
      style={layout.grow}
    >
      <Card style={[layout.grow, layout.middle]}>
        <Headline leading={<Disc letters={initials(name)} />} title={name} detail={detail}>
          <View style={layout.row}>
            {plans !== undefined && <Badge text={plans} tone="accent" />}
            <Glyph name="chevron-right" size={14} ink="muted" />
          </View>
        </Headline>
      </Card>
    </Tappable>
  );
});
