import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import PlanStrip from '../../components/timeline/PlanStrip';
import { usableTimelines } from '../../domain/forms/planForm';
import { useSettled } from '../../hooks/useSettled';
import { FORM_WIDTH, GUTTER } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { usePlanForm } from './planFormContext';

export default function EditorStrip() {
  const { control } = usePlanForm();
  const watched = useWatch({ control, name: ['durationMin', 'failures', 'disturbances'] });
  // Waits for a pause in the typing, so that redrawing hundreds of events holds up no key.
  const [durationMin, failures, disturbances] = useSettled(watched);
  const plan = useMemo(
    () => usableTimelines({ durationMin, failures, disturbances }),
    [durationMin, failures, disturbances],
  );
  return (
    <View style={useStyles().strip}>
      <PlanStrip plan={plan} withAxis />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: FORM_WIDTH,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderRadius: 12,
    backgroundColor: theme.surface,
  },
}));
