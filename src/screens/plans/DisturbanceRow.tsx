import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import IntensitySlider from '../../components/IntensitySlider';
import Segmented from '../../components/Segmented';
import { isReadable, readDisturbance } from '../../domain/forms/planForm';
import { formatOffset } from '../../domain/offsets';
import type { DisturbanceEvent } from '../../domain/plan';
import { firingTimes } from '../../domain/schedule';
import { DISTURBANCE_KINDS } from '../../domain/vocabulary';
import type { Translate } from '../../i18n/i18n';
import { layout } from '../../theme/metrics';
import { HAZARD_EMBLEMS } from '../../theme/symbols';
import NumberField from './NumberField';
import { usePlanForm, useRowValues } from './planFormContext';
import RowCard, { type RowProps } from './RowCard';

function whenText(t: Translate, row: DisturbanceEvent) {
  if (!isReadable(row)) return t('editor.checkTimes');
  const times = firingTimes(row).map(formatOffset);
  const listed = times.length > 4 ? [...times.slice(0, 2), '…', times.at(-1)] : times;
  return t('editor.fires', { count: times.length, times: listed.join(', ') });
}

export default memo(function DisturbanceRow(props: RowProps) {
  const { t } = useTranslation();
  const { setValue } = usePlanForm();
  const name = `disturbances.${props.index}` as const;
  const values = useRowValues('disturbances', props.id);
  if (!values) return null;

  const { kind, intensity } = values;
  return (
    <RowCard
      {...props}
      timeline="disturbances"
      emblem={HAZARD_EMBLEMS[kind]}
      title={t('editor.disturbance', { kind: t(`hazard.${kind}`), intensity })}
      when={whenText(t, readDisturbance(values))}
    >
      <Segmented
        label={t('editor.kind')}
        segments={DISTURBANCE_KINDS.map((value) => ({
          value,
          label: t(`hazard.${value}`),
          glyph: HAZARD_EMBLEMS[value].glyph,
        }))}
        value={kind}
        onChange={(value) => setValue(`${name}.kind`, value, { shouldDirty: true })}
      />
      <View style={layout.wrap}>
        <AppText aria-hidden variant="detail" ink="muted">
          {t('event.intensity')}
        </AppText>
        <IntensitySlider
          value={intensity}
          onChange={(value) => setValue(`${name}.intensity`, value, { shouldDirty: true })}
        />
      </View>
      <View style={layout.columns}>
        <NumberField isOffset hideError name={`${name}.atSec`} label={t('editor.at')} />
        <NumberField hideError name={`${name}.repeat`} label={t('editor.repeat')} />
        <NumberField hideError name={`${name}.intervalSec`} label={t('editor.intervalSec')} />
      </View>
    </RowCard>
  );
});
