import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import GlyphButton from '../../components/GlyphButton';
import type { Session } from '../../domain/session';
import { useAttempt } from '../../hooks/useAttempt';
import { useSettings, useStores } from '../../hooks/useStores';
import { backupIsDue } from '../../services/backup/reminder';
import { isoNow } from '../../services/clock';
import { layout } from '../../theme/metrics';
import { useBackUp } from '../settings/useBackUp';

export default function BackupReminder({ sessions }: { sessions: readonly Session[] }) {
  const { t } = useTranslation();
  const { clock } = useStores().services;
  const attempt = useAttempt();
  const backUp = useBackUp();
  const { settings, change } = useSettings((state) => state);
  const isDue = useMemo(() => backupIsDue(settings, sessions, clock.now()), [settings, sessions, clock]);
  if (!isDue) return null;

  const dismiss = () => attempt(change({ reminderDismissedAt: isoNow(clock) }));
  return (
    <Card>
      <View style={[layout.row, layout.bleedRight]}>
        <AppText variant="detail" ink="muted" style={layout.fill}>
          {t('backup.reminder')}
        </AppText>
        <Button label={t('backup.action')} onPress={() => backUp()} />
        <GlyphButton glyph="times" label={t('common.dismiss')} onPress={dismiss} />
      </View>
    </Card>
  );
}
