import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/overlay/ConfirmDialog';
import { useAttempt } from '../../hooks/useAttempt';
import DoubleTapShield from './DoubleTapShield';

interface Props {
  name: string;
  /** What goes with it, and what stays. */
  message: string;
  onDelete: () => Promise<void>;
  children?: ReactNode;
}

export default function DeleteDialog({ name, onDelete, ...rest }: Props) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  return (
    <>
      <ConfirmDialog
        title={t('common.deleteNamed', { name })}
        confirmLabel={t('common.delete')}
        onConfirm={() => attempt(onDelete())}
        {...rest}
      />
      <DoubleTapShield />
    </>
  );
}
