import FormField from '../../components/FormField';
import { formatOffset, parseOffset } from '../../domain/offsets';
import { layout } from '../../theme/metrics';
import { usePlanForm, type Timeline } from './planFormContext';

interface Props {
  name: `${Timeline}.${number}.atSec` | `failures.${number}.clearAtSec`;
  label: string;
  placeholder?: string;
}

/** A time within the lesson. Leaving the field shows it as mm:ss and checks the plan. */
export default function OffsetField({ name, ...rest }: Props) {
  const { control, setValue, trigger } = usePlanForm();

  function tidy(text: string) {
    const seconds = parseOffset(text);
    if (!Number.isNaN(seconds)) setValue(name, formatOffset(seconds), { shouldDirty: true });
    void trigger();
  }

  return (
    <FormField
      control={control}
      name={name}
      inputMode="decimal"
      selectTextOnFocus
      hideError
      onLeave={tidy}
      style={layout.fill}
      {...rest}
    />
  );
}
