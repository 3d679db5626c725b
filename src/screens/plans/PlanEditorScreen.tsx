import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import Banner from '../../components/Banner';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { planForm, planValues } from '../../domain/forms/planForm';
import { schemaResolver } from '../../hooks/schemaResolver';
import type { ScreenProps } from '../../navigation/routes';
import EditorStrip from './EditorStrip';
import { TIMELINES } from './planFormContext';
import SavePlanButton from './SavePlanButton';
import ScenarioPart from './ScenarioPart';
import SetupPart from './SetupPart';
import TimelinePart from './TimelinePart';
import { useOpenRow } from './useOpenRow';

/** In a lower window the strip scrolls with the form, which needs the room. */
const PIN_STRIP_FROM = 600;

export default function PlanEditorScreen({ route, navigation }: ScreenProps<'PlanEditor'>) {
  const { candidateId, planId, draft, omissions = [] } = route.params;
  const { t } = useTranslation();
  const [defaultValues] = useState(() => planValues(draft));
  const form = useForm({
    resolver: schemaResolver(planForm),
    defaultValues,
    shouldFocusError: false,
  });
  const { openRow, setOpenRow, jumpToFirstError } = useOpenRow(form);
  const scrollRef = useAnimatedRef<ScrollView>();
  const isStripPinned = useWindowDimensions().height >= PIN_STRIP_FROM;

  const header = (
    <>
      <ScreenHeader title={t(planId ? 'plans.edit' : 'plans.new')} onBack={() => navigation.goBack()}>
        <SavePlanButton candidateId={candidateId} planId={planId} onInvalid={jumpToFirstError} />
      </ScreenHeader>
      {isStripPinned && <EditorStrip />}
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen kind="form" header={header} scrollRef={scrollRef}>
        {omissions.length > 0 && (
          <Banner
            title={t('omission.title')}
            text={omissions.map(({ code, count }) => t(`omission.${code}`, { count })).join('\n')}
          />
        )}
        <SetupPart />
        <ScenarioPart />
        {!isStripPinned && <EditorStrip />}
        {TIMELINES.map((timeline) => (
          <TimelinePart
            key={timeline}
            timeline={timeline}
            openRow={openRow}
            onOpenRow={setOpenRow}
            scrollRef={scrollRef}
          />
        ))}
      </Screen>
    </FormProvider>
  );
}
