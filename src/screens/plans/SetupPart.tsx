import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import FormField from '../../components/FormField';
import SectionTitle from '../../components/SectionTitle';
import Segmented from '../../components/Segmented';
import { GEARBOXES, LESSON_LANGUAGES } from '../../domain/vocabulary';
import { layout } from '../../theme/metrics';
import CarField from './CarField';
import NumberField from './NumberField';
import { usePlanForm } from './planFormContext';

export default memo(function SetupPart() {
  const { t } = useTranslation();
  const { control } = usePlanForm();
  const gearbox = useController({ control, name: 'gearbox' }).field;
  const language = useController({ control, name: 'language' }).field;
  // Two abreast where their words fit.
  const half = { flexGrow: 1, flexBasis: 170 * useWindowDimensions().fontScale };
  return (
    <>
      <SectionTitle title={t('editor.setup')} />
      <FormField control={control} name="title" label={t('editor.title')} />
      <View style={layout.wrap}>
        <Segmented
          label={t('setup.gearbox')}
          segments={GEARBOXES.map((value) => ({ value, label: t(`gearbox.${value}`) }))}
          value={gearbox.value}
          onChange={gearbox.onChange}
          style={half}
        />
        <Segmented
          label={t('setup.language')}
          segments={LESSON_LANGUAGES.map((value) => ({ value, label: t(`language.${value}`) }))}
          value={language.value}
          onChange={language.onChange}
          style={half}
        />
      </View>
      <View style={layout.columns}>
        <CarField />
        <NumberField name="durationMin" label={t('editor.duration')} />
      </View>
    </>
  );
});
