import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/overlay/ConfirmDialog';
import { useOverlay } from '../../components/overlay/overlayContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useStores } from '../../hooks/useStores';
import { shareBackup } from '../../services/backup/writeBackup';
import { isoNow } from '../../services/clock';
import { useProgressDialog } from './useProgressDialog';

/** Returns the way to share a file of every record, or of one candidate's. */
export function useBackUp() {
  const { t } = useTranslation();
  const { services, settings, toasts } = useStores();
  const show = useOverlay();
  const attempt = useAttempt();
  const withProgress = useProgressDialog();

  async function backUp(candidateId?: string) {
    const lastBackupAt = isoNow(services.clock);
    const { leftOut } = await withProgress(t('backup.working'), (onProgress) =>
      shareBackup(services, { candidateId, onProgress }),
    );
    if (leftOut > 0)
      toasts.getState().show({ text: t('backup.leftOut', { count: leftOut }), tone: 'warning', stays: true });
    if (candidateId !== undefined) return;

    const recordDate = () => attempt(settings.getState().change({ lastBackupAt }));
    if (!services.files.needsSaveConfirmation) return recordDate();
    show(
      <ConfirmDialog
        kind="main"
        title={t('backup.confirmTitle')}
        message={t('backup.confirmMessage')}
        cancelLabel={t('common.notSaved')}
        confirmLabel={t('backup.confirm')}
        onConfirm={recordDate}
      />,
    );
  }

  return (candidateId?: string) => attempt(backUp(candidateId));
}
