import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/overlay/ConfirmDialog';
import { useOverlay } from '../../components/overlay/overlayContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useStores } from '../../hooks/useStores';
import { fullMomentText } from '../../i18n/dates';
import { pickBackup, type RestorePreview } from '../../services/backup/restore';
import { stretch } from '../../services/storage/pacing';
import { reloadRecords } from '../../store/launch';
import RestoreChanges from './RestoreChanges';
import { useProgressDialog } from './useProgressDialog';

/** Returns the way to pick a backup, see what it would change, and merge it. */
export function useRestore() {
  const { t } = useTranslation();
  const stores = useStores();
  const show = useOverlay();
  const attempt = useAttempt();
  const withProgress = useProgressDialog();

  async function apply(preview: RestorePreview) {
    await withProgress(t('restore.working'), async (onProgress) => {
      try {
        await preview.apply(stretch(onProgress, 0, 0.9));
      } finally {
        // A restore that stopped halfway has still added records.
        await reloadRecords(stores, stretch(onProgress, 0.9, 1));
      }
    });
    stores.toasts.getState().show({ text: t('restore.done'), tone: 'good' });
  }

  async function restore() {
    const preview = await withProgress(t('restore.checking'), (onProgress) =>
      pickBackup(stores.services, onProgress),
    );
    if (!preview) return;
    show(
      <ConfirmDialog
        kind="main"
        title={t('restore.title')}
        message={t('restore.message', { date: fullMomentText(t, preview.createdAt) })}
        confirmLabel={t('restore.action')}
        onConfirm={() => attempt(apply(preview))}
      >
        <RestoreChanges preview={preview} />
      </ConfirmDialog>,
    );
  }

  return () => attempt(restore());
}
