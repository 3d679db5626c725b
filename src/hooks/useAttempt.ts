import { useCallback } from 'react';
import { i18n, type Translate } from '../i18n/i18n';
import { BackupRefusal } from '../services/backup/backupRefusal';
import { StorageError } from '../services/storage/storageError';
import { useToasts } from './useStores';

export function failureText(t: Translate, error: unknown): string {
  if (error instanceof StorageError) return t(`storage.${error.fault}`);
  if (error instanceof BackupRefusal) return t(`refusal.${error.reason}`, { line: error.line });
  return t('common.failed', { cause: error instanceof Error ? error.message : String(error) });
}

/** Returns `attempt`, which lets work run on and tells the instructor if it fails. */
export function useAttempt() {
  const showToast = useToasts((state) => state.show);
  return useCallback(
    (work: Promise<unknown>) => {
      work.catch((error: unknown) =>
        showToast({ text: failureText(i18n.t, error), tone: 'error', stays: true }),
      );
    },
    [showToast],
  );
}
