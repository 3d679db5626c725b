import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';

export default function NoSimulators({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState glyph="desktop" title={t('simulators.empty')} hint={t('simulators.emptyHint')}>
      <Button kind="main" glyph="plus" label={t('simulators.add')} onPress={onAdd} />
    </EmptyState>
  );
}
