import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MenuRow from '../../components/MenuRow';
import { useLayer } from '../../components/overlay/overlayContext';
import Sheet from '../../components/overlay/Sheet';
import SectionTitle from '../../components/SectionTitle';
import { blankPlan, copyOfPlan, withSetupOf } from '../../domain/newPlan';
import type { LessonPlan, PlanDraft } from '../../domain/plan';
import { starterPlan, STARTERS, type Starter } from '../../domain/starters';
import { usePlans } from '../../hooks/useStores';
import type { GlyphName } from '../../theme/symbols';
import CopyPlanSheet from './CopyPlanSheet';

interface Props {
  /** The candidate's plans, from which a new one takes its gearbox, language and car. */
  ownPlans: readonly LessonPlan[];
  onChoose: (draft: PlanDraft) => void;
}

const STARTER_GLYPHS: Record<Starter, GlyphName> = {
  firstDrive: 'car-side',
  town: 'city',
  night: 'moon',
  badWeather: 'cloud-showers-heavy',
  distractions: 'mobile-alt',
  breakdowns: 'wrench',
};

export default function NewPlanSheet({ ownPlans, onChoose }: Props) {
  const { t } = useTranslation();
  const { close } = useLayer();
  const canCopy = usePlans((state) => state.records.size > 0);
  const [isCopying, setCopying] = useState(false);

  function choose(draft: PlanDraft) {
    close();
    onChoose(draft);
  }

  if (isCopying) {
    return <CopyPlanSheet onChoose={(plan) => choose(withSetupOf(copyOfPlan(plan, plan.title), ownPlans))} />;
  }
  return (
    <Sheet title={t('plans.new')}>
      <MenuRow
        glyph="file"
        label={t('plans.blank')}
        onPress={() =>
          choose(blankPlan(t('plans.suggestedTitle', { number: ownPlans.length + 1 }), ownPlans))
        }
      />
      {canCopy && <MenuRow glyph="copy" label={t('plans.copy')} onPress={() => setCopying(true)} />}
      <SectionTitle title={t('plans.starters')} />
      {STARTERS.map((starter) => (
        <MenuRow
          key={starter}
          glyph={STARTER_GLYPHS[starter]}
          label={t(`starter.${starter}`)}
          detail={t(`starter.${starter}.hint`)}
          onPress={() => choose(starterPlan(starter, t(`starter.${starter}`), ownPlans))}
        />
      ))}
    </Sheet>
  );
}
