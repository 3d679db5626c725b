import { memo } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ConditionChoice from '../../components/ConditionChoice';
import SectionTitle from '../../components/SectionTitle';
import { SCENARIO_ASPECTS } from '../../domain/scenario';
import { usePlanForm } from './planFormContext';

export default memo(function ScenarioPart() {
  const { t } = useTranslation();
  const { control } = usePlanForm();
  return (
    <>
      <SectionTitle title={t('scenario.title')} />
      {SCENARIO_ASPECTS.map((aspect) => (
        <Controller
          key={aspect}
          control={control}
          name={aspect}
          render={({ field }) => (
            <ConditionChoice aspect={aspect} value={field.value} onChange={field.onChange} />
          )}
        />
      ))}
    </>
  );
});
