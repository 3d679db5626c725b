import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/FormField';
import { DEFAULT_PORT, readHost, type Address } from '../../domain/address';
import { simulatorForm } from '../../domain/forms/simulatorForm';
import { newId } from '../../domain/ids';
import type { Simulator } from '../../domain/simulator';
import { schemaResolver } from '../../hooks/schemaResolver';
import { useStores } from '../../hooks/useStores';
import { isoNow } from '../../services/clock';
import FormSheet from '../shared/FormSheet';

export default function SimulatorSheet({ simulator }: { simulator?: Simulator }) {
  const { t } = useTranslation();
  const { simulators, services } = useStores();
  const [id] = useState(simulator?.id ?? newId);
  const { name = '', host = '', port = DEFAULT_PORT } = simulator ?? {};
  const form = useForm({
    resolver: schemaResolver(simulatorForm),
    defaultValues: { name, host, port: String(port) },
  });

  function save(typed: Address & { name: string }) {
    const store = simulators.getState();
    return store.save({
      id,
      cars: [],
      ...store.records.get(id),
      ...typed,
      updatedAt: isoNow(services.clock),
    });
  }

  /** Shows how a typed or pasted address was understood. */
  function tidyHost(text: string) {
    const reading = readHost(text);
    if ('problem' in reading) return;
    form.setValue('host', reading.host);
    if (reading.port !== undefined) form.setValue('port', String(reading.port), { shouldValidate: true });
  }

  return (
    <FormSheet title={t(simulator ? 'simulators.edit' : 'simulators.add')} form={form} onSave={save}>
      <FormField control={form.control} name="name" label={t('common.name')} autoComplete="off" />
      <FormField
        control={form.control}
        name="host"
        label={t('simulators.host')}
        placeholder={t('simulators.hostHint')}
        // Italian and German decimal pads have no dot.
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onLeave={tidyHost}
      />
      <FormField control={form.control} name="port" label={t('simulators.port')} inputMode="numeric" />
    </FormSheet>
  );
}
