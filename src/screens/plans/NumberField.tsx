import type { FieldPathByValue } from 'react-hook-form';
import FormField from '../../components/FormField';
import type { PlanValues } from '../../domain/forms/planForm';
import { formatOffset, parseOffset } from '../../domain/offsets';
import { layout } from '../../theme/metrics';
import { usePlanForm } from './planFormContext';

interface Props {
  name: FieldPathByValue<PlanValues, string>;
  label: string;
  /** A time within the lesson, which is shown as mm:ss once the field is left. */
  isOffset?: boolean;
  placeholder?: string;
  hideError?: boolean;
}

/** A plan's numbers bear on each other, so the whole plan is checked when one is left or corrected. */
export default function NumberField({ name, isOffset, ...rest }: Props) {
  const { control, setValue, trigger } = usePlanForm();
  const checkPlan = () => void trigger();

  function leave(text: string) {
    const seconds = parseOffset(text);
    if (isOffset && !Number.isNaN(seconds)) setValue(name, formatOffset(seconds), { shouldDirty: true });
    checkPlan();
  }

  return (
    <FormField
      control={control}
      name={name}
      inputMode={isOffset ? 'decimal' : 'numeric'}
      selectTextOnFocus
      onLeave={leave}
      onCorrect={checkPlan}
      style={layout.fill}
      {...rest}
    />
  );
}
