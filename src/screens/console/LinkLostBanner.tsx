import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useLesson } from './useLesson';

export default function LinkLostBanner() {
  const { t } = useTranslation();
  const name = useLesson(({ simulator }) => simulator.name);
  const seconds = useLesson(({ giveUpInSec }) => giveUpInSec ?? 0);
  return <Banner title={t('console.notAnswering', { name })} text={t('console.retrying', { seconds })} />;
}
