import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Headline from '../../components/Headline';
import type { RestorePreview } from '../../services/backup/restore';

const KINDS = ['candidates', 'plans', 'simulators', 'sessions'] as const;

export default function RestoreChanges({ preview: { changes, broughtBack } }: { preview: RestorePreview }) {
  const { t } = useTranslation();
  return (
    <>
      {KINDS.map((kind) => (
        <Headline key={kind} title={t(`${kind}.title`)} detail={t('restore.changes', changes[kind])} />
      ))}
      {broughtBack > 0 && (
        <AppText variant="row" ink="warning">
          {t('restore.broughtBack', { count: broughtBack })}
        </AppText>
      )}
    </>
  );
}
