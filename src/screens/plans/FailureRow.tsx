import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Segmented from '../../components/Segmented';
import { isReadable, readFailure } from '../../domain/forms/planForm';
import { formatOffset } from '../../domain/offsets';
import type { FailureEvent } from '../../domain/plan';
import { LIGHTS } from '../../domain/vocabulary';
import type { Translate } from '../../i18n/i18n';
import { lightCaption } from '../../i18n/phrases';
import { layout } from '../../theme/metrics';
import { HAZARD_EMBLEMS } from '../../theme/symbols';
import NumberField from './NumberField';
import { usePlanForm, useRowValues } from './planFormContext';
import RowCard, { type RowProps } from './RowCard';

function whenText(t: Translate, row: FailureEvent) {
  if (!isReadable(row)) return t('editor.checkTimes');
  const from = formatOffset(row.atSec);
  return row.clearAtSec === undefined
    ? t('editor.untilEnd', { from })
    : t('editor.fromTo', { from, to: formatOffset(row.clearAtSec) });
}

export default memo(function FailureRow(props: RowProps) {
  const { t } = useTranslation();
  const { setValue, trigger } = usePlanForm();
  const name = `failures.${props.index}` as const;
  const values = useRowValues('failures', props.id);
  if (!values) return null;

  return (
    <RowCard
      {...props}
      timeline="failures"
      emblem={HAZARD_EMBLEMS[values.light]}
      title={t(`hazard.${values.light}`)}
      when={whenText(t, readFailure(values))}
    >
      <Segmented
        label={t('editor.light')}
        segments={LIGHTS.map((light) => ({
          value: light,
          label: t(`hazard.${light}`),
          short: lightCaption(t, light),
          glyph: HAZARD_EMBLEMS[light].glyph,
        }))}
        value={values.light}
        onChange={(light) => {
          setValue(`${name}.light`, light, { shouldDirty: true });
          void trigger();
        }}
      />
      <View style={layout.columns}>
        <NumberField isOffset hideError name={`${name}.atSec`} label={t('editor.at')} />
        <NumberField
          isOffset
          hideError
          name={`${name}.clearAtSec`}
          label={t('editor.clearAt')}
          placeholder={t('editor.staysOn')}
        />
      </View>
    </RowCard>
  );
});
