import { useTranslation } from 'react-i18next';
import { CONDITIONS, type Condition, type ScenarioAspect } from '../domain/scenario';
import { CONDITION_GLYPHS } from '../theme/symbols';
import Segmented from './Segmented';

interface Props {
  aspect: ScenarioAspect;
  value: Condition;
  onChange: (value: Condition) => void;
  disabled?: boolean;
}

/** The choices of weather, time of day or traffic. */
export default function ConditionChoice({ aspect, ...rest }: Props) {
  const { t } = useTranslation();
  const segments = CONDITIONS[aspect].map((value) => ({
    value,
    label: t(`condition.${value}`),
    glyph: CONDITION_GLYPHS[value],
  }));
  return <Segmented label={t(`scenario.${aspect}`)} segments={segments} {...rest} />;
}
