import ConditionChoice from '../../components/ConditionChoice';
import type { ScenarioAspect } from '../../domain/scenario';
import { isLinked, useDispatch, useLesson } from './useLesson';

export default function LiveCondition({
  aspect,
  onChosen,
}: {
  aspect: ScenarioAspect;
  onChosen?: () => void;
}) {
  const dispatch = useDispatch();
  return (
    <ConditionChoice
      aspect={aspect}
      value={useLesson(({ scenario }) => scenario[aspect])}
      disabled={!useLesson(isLinked)}
      onChange={(condition) => {
        dispatch({ type: 'setScenario', change: { [aspect]: condition } });
        onChosen?.();
      }}
    />
  );
}
