import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/FormField';
import Segmented from '../../components/Segmented';
import { markForm } from '../../domain/forms/markForm';
import { createMark, type Mark } from '../../domain/marks';
import { VERDICTS, type Verdict } from '../../domain/vocabulary';
import { schemaResolver } from '../../hooks/schemaResolver';
import FormSheet from '../shared/FormSheet';
import type { DebriefProps } from './debriefProps';

/** Adds a mark after the lesson, at a typed time. */
export default function MarkSheet({
  session,
  log,
  onAdd,
}: DebriefProps & { onAdd: (mark: Mark) => Promise<void> }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: schemaResolver(markForm(session)),
    defaultValues: { verdict: 'good' as Verdict, atSec: '' },
  });
  const { value, onChange } = useController({ control: form.control, name: 'verdict' }).field;
  return (
    <FormSheet
      title={t('marks.add')}
      form={form}
      onSave={({ verdict, atSec }) => onAdd(createMark(verdict, atSec, log))}
    >
      <Segmented
        label={t('marks.mark')}
        segments={VERDICTS.map((verdict) => ({ value: verdict, label: t(`verdict.${verdict}`) }))}
        value={value}
        onChange={onChange}
      />
      <FormField control={form.control} name="atSec" label={t('editor.at')} inputMode="decimal" />
    </FormSheet>
  );
}
