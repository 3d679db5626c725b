import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useAttempt } from '../../hooks/useAttempt';

export default function OpenSettingsButton() {
  const { t } = useTranslation();
  const attempt = useAttempt();
  return <Button glyph="cog" label={t('simulators.openSettings')} onPress={() => attempt(openSettings())} />;
}
