import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Glyph from '../../components/Glyph';
import MenuRow from '../../components/MenuRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionTitle from '../../components/SectionTitle';
import Wordmark from '../../components/Wordmark';
import { useSettings } from '../../hooks/useStores';
import { dayText } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/routes';
import { layout } from '../../theme/metrics';
import StorageBanner from '../shared/StorageBanner';
import Preferences from './Preferences';
import { useBackUp } from './useBackUp';
import { useRestore } from './useRestore';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const lastBackupAt = useSettings((state) => state.settings.lastBackupAt);
  const backUp = useBackUp();
  const restore = useRestore();
  const chevron = <Glyph name="chevron-right" size={13} ink="muted" />;

  return (
    <Screen
      kind="form"
      header={<ScreenHeader title={t('settings.title')} onBack={() => navigation.goBack()} />}
    >
      <StorageBanner />
      <SectionTitle title={t('settings.preferences')} />
      <Preferences />

      <SectionTitle title={t('settings.records')} />
      <Card>
        <MenuRow
          glyph="file-export"
          label={t('backup.action')}
          detail={lastBackupAt ? t('backup.last', { day: dayText(t, lastBackupAt) }) : t('backup.never')}
          onPress={() => backUp()}
        >
          {chevron}
        </MenuRow>
        <MenuRow glyph="file-import" label={t('restore.action')} detail={t('restore.hint')} onPress={restore}>
          {chevron}
        </MenuRow>
      </Card>

      <SectionTitle title={t('settings.about')} />
      <Card>
        <View style={layout.wrap}>
          <View style={layout.grow}>
            <Wordmark />
          </View>
          <AppText variant="detail" ink="muted">
            {t('settings.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
        <AppText variant="row" ink="muted">
          {t('settings.dataPolicy')}
        </AppText>
      </Card>
    </Screen>
  );
}
