import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

export default function DiscardDialog({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('discard.title')}
      message={t('discard.message')}
      cancelLabel={t('discard.keep')}
      confirmLabel={t('discard.confirm')}
      onConfirm={onDiscard}
    />
  );
}
