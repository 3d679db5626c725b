import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import FieldLabel from '../../components/FieldLabel';
import { useFieldStyles } from '../../components/fieldStyles';
import Glyph from '../../components/Glyph';
import type { MenuRowProps } from '../../components/MenuRow';
import MenuSheet from '../../components/overlay/MenuSheet';
import { useOverlay } from '../../components/overlay/overlayContext';
import Tappable from '../../components/Tappable';
import { useSimulators } from '../../hooks/useStores';
import { allCars } from '../../store/selectors';
import { layout } from '../../theme/metrics';
import { usePlanForm } from './planFormContext';
import { useCarLabel } from './useCarLabel';

export default function CarField() {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const show = useOverlay();
  const cars = useSimulators(allCars);
  const { value, onChange } = useController({ control: usePlanForm().control, name: 'carCode' }).field;
  const chosen = useCarLabel(value) || t('editor.carAtStart');

  const choices: MenuRowProps[] = [
    ...cars.map(({ code, label }) => ({ glyph: 'car-side' as const, label, onPress: () => onChange(code) })),
    {
      glyph: 'question',
      label: t('editor.carAtStart'),
      detail: cars.length === 0 ? t('editor.noCarsHint') : undefined,
      onPress: () => onChange(''),
    },
  ];

  return (
    <FieldLabel label={t('setup.car')} style={layout.fill}>
      <Tappable
        label={t('setup.car')}
        accessibilityHint={chosen}
        onPress={() => show(<MenuSheet title={t('setup.car')} items={choices} />)}
        style={[layout.row, styles.box]}
      >
        <AppText variant="input" numberOfLines={2} style={layout.fill}>
          {chosen}
        </AppText>
        <Glyph name="chevron-down" size={12} ink="muted" />
      </Tappable>
    </FieldLabel>
  );
}
