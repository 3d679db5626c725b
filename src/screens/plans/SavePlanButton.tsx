import { useEffect, useState } from 'react';
import { useFormState, type SubmitErrorHandler } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import type { PlanValues } from '../../domain/forms/planForm';
import { newId } from '../../domain/ids';
import { useAttempt } from '../../hooks/useAttempt';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStores } from '../../hooks/useStores';
import { useStack } from '../../navigation/routes';
import { isoNow } from '../../services/clock';
import { TOUCH_TARGET } from '../../theme/metrics';
import { usePlanForm } from './planFormContext';

interface Props {
  candidateId: string;
  planId?: string;
  onInvalid: SubmitErrorHandler<PlanValues>;
}

/** Saves the plan and leaves the editor. Until then, it guards the changes against leaving. */
export default function SavePlanButton({ candidateId, planId, onInvalid }: Props) {
  const { t } = useTranslation();
  const stack = useStack();
  const attempt = useAttempt();
  const { plans, services } = useStores();
  const { control, handleSubmit } = usePlanForm();
  const { isDirty } = useFormState({ control });
  // Chosen once, so that a second Save cannot add a twin.
  const [id] = useState(planId ?? newId);
  const [isSaved, setSaved] = useState(false);

  useLeaveGuard(isDirty && !isSaved);
  useEffect(() => {
    if (isSaved) stack.popTo('Candidate', { candidateId });
  }, [isSaved, stack, candidateId]);

  const save = handleSubmit(async (draft) => {
    await plans.getState().save({ id, candidateId, ...draft, updatedAt: isoNow(services.clock) });
    setSaved(true);
  }, onInvalid);

  return (
    <Button kind="main" label={t('common.save')} onPress={() => attempt(save())} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET, marginRight: 12, paddingHorizontal: 20 },
});
