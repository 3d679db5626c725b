import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/FormField';
import type { Candidate } from '../../domain/candidate';
import { candidateForm } from '../../domain/forms/candidateForm';
import { newId } from '../../domain/ids';
import { schemaResolver } from '../../hooks/schemaResolver';
import { useStores } from '../../hooks/useStores';
import { isoNow } from '../../services/clock';
import FormSheet from '../shared/FormSheet';

export default function CandidateSheet({ candidate }: { candidate?: Candidate }) {
  const { t } = useTranslation();
  const { candidates, services } = useStores();
  // Chosen once, so that a second Save cannot add a twin.
  const [id] = useState(candidate?.id ?? newId);
  const form = useForm({
    resolver: schemaResolver(candidateForm),
    defaultValues: { name: candidate?.name ?? '', notes: candidate?.notes ?? '' },
  });

  return (
    <FormSheet
      title={t(candidate ? 'candidates.edit' : 'candidates.add')}
      form={form}
      onSave={(typed) => {
        const now = isoNow(services.clock);
        return candidates
          .getState()
          .save({ id, ...typed, createdAt: candidate?.createdAt ?? now, updatedAt: now });
      }}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <FormField control={form.control} name="notes" label={t('candidates.notes')} multiline />
    </FormSheet>
  );
}
