import { View } from 'react-native';
import { layout } from '../theme/metrics';
import type { Tone } from '../theme/themes';
import { themedStyles, useTheme } from '../theme/useTheme';
import AppText from './AppText';
import GlyphButton from './GlyphButton';
import Tappable from './Tappable';
import { useAnnouncement } from './useAnnouncement';
import { useTranslation } from 'react-i18next';

interface Props {
  text: string;
  tone: Tone;
  action?: { label: string; run: () => void };
  onDismiss: () => void;
}

export default function Toast({ text, tone, action, onDismiss }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const borderColor = useTheme()[tone];
  useAnnouncement(text);
  return (
    <View style={[layout.row, styles.toast, { borderColor }]}>
      <AppText role="alert" variant="row" style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Tappable
          label={action.label}
          style={layout.center}
          onPress={() => {
            onDismiss();
            action.run();
          }}
        >
          <AppText variant="control" ink="accent">
            {action.label}
          </AppText>
        </Tappable>
      )}
      <GlyphButton glyph="times" label={t('common.dismiss')} onPress={onDismiss} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  toast: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    paddingLeft: 14,
    borderRadius: 10,
    borderWidth: 1,
    backgroundColor: theme.inset,
    boxShadow: `0 4px 14px ${theme.shadow}`,
  },
  text: { flex: 1, paddingVertical: 8 },
}));
