import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useAttempt } from '../../hooks/useAttempt';
import {
  useCandidates,
  useHistory,
  usePlans,
  useSettings,
  useSimulators,
  useStores,
} from '../../hooks/useStores';
import type { StorageFault } from '../../services/storage/storageError';
import { reloadRecords } from '../../store/launch';

const selectFault = (state: { fault: StorageFault | null }) => state.fault;

/** Says which records could not be read. */
export default function StorageBanner() {
  const { t } = useTranslation();
  const stores = useStores();
  const attempt = useAttempt();
  const troubled = [
    { name: t('candidates.title'), fault: useCandidates(selectFault) },
    { name: t('plans.title'), fault: usePlans(selectFault) },
    { name: t('simulators.title'), fault: useSimulators(selectFault) },
    { name: t('sessions.title'), fault: useHistory(selectFault) },
    { name: t('settings.title'), fault: useSettings(selectFault) },
  ].filter(({ fault }) => fault !== null);

  if (troubled.length === 0) return null;
  if (troubled.some(({ fault }) => fault === 'newerFormat')) {
    return <Banner title={t('storage.updateTitle')} text={t('storage.newerFormat')} />;
  }
  const names = troubled.map(({ name }) => name).join(', ');
  return (
    <Banner title={t('storage.partialTitle')} text={t('storage.partial', { names })}>
      <Button label={t('common.tryAgain')} onPress={() => attempt(reloadRecords(stores))} />
    </Banner>
  );
}
