import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useStatus } from '../../hooks/useStores';
import { maybeDenied } from '../../store/statusStore';
import OpenSettingsButton from './OpenSettingsButton';

/** Worded as a possibility, since no iOS API reports a denial. */
export default function LocalNetworkBanner() {
  const { t } = useTranslation();
  if (!useStatus((state) => maybeDenied(state.statuses))) return null;
  return (
    <Banner title={t('simulators.deniedTitle')} text={t('simulators.deniedText')}>
      <OpenSettingsButton />
    </Banner>
  );
}
