import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { SubmitContext } from '../../components/FormField';
import DiscardDialog from '../../components/overlay/DiscardDialog';
import { useLayer, useOverlay } from '../../components/overlay/overlayContext';
import Sheet from '../../components/overlay/Sheet';
import { failureText } from '../../hooks/useAttempt';

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (output: Output) => Promise<void>;
  children: ReactNode;
}

/** A form in a sheet. It closes only after its write, and asks before it drops what was typed. */
export default function FormSheet<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { title, form, onSave, children } = props;
  const { t } = useTranslation();
  const { close } = useLayer();
  const show = useOverlay();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });

  const submit = form.handleSubmit(async (output) => {
    try {
      await onSave(output);
      close();
    } catch (error) {
      form.setError('root', { message: failureText(t, error) });
    }
  });

  return (
    <Sheet title={title} guard={isDirty ? () => show(<DiscardDialog onDiscard={close} />) : undefined}>
      <SubmitContext value={() => void submit()}>{children}</SubmitContext>
      {errors.root?.message !== undefined && (
        <Banner title={t('common.notSaved')} text={errors.root.message} />
      )}
      <Button kind="main" label={t('common.save')} busy={isSubmitting} onPress={() => void submit()} />
    </Sheet>
  );
}
