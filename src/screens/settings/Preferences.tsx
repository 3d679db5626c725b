import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Glyph from '../../components/Glyph';
import MenuRow from '../../components/MenuRow';
import Segmented from '../../components/Segmented';
import { APPEARANCES, LANGUAGE_CHOICES } from '../../domain/settings';
import { useAttempt } from '../../hooks/useAttempt';
import { useSettings } from '../../hooks/useStores';

export default function Preferences() {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { settings, change } = useSettings((state) => state);
  const { hapticCue } = settings;
  return (
    <Card>
      <Segmented
        label={t('settings.language')}
        // Each language goes by its own name, so that it can be found from any other.
        segments={LANGUAGE_CHOICES.map((value) => ({
          value,
          label: value === 'system' ? t('settings.system') : t('language.own', { lng: value }),
        }))}
        value={settings.language}
        onChange={(language) => attempt(change({ language }))}
      />
      <Segmented
        label={t('settings.appearance')}
        segments={APPEARANCES.map((value) => ({ value, label: t(`settings.${value}`) }))}
        value={settings.appearance}
        onChange={(appearance) => attempt(change({ appearance }))}
      />
      <MenuRow
        role="switch"
        aria-checked={hapticCue}
        glyph="wave-square"
        label={t('settings.hapticCue')}
        detail={t('settings.hapticCueHint')}
        onPress={() => attempt(change({ hapticCue: !hapticCue }))}
      >
        <Glyph name={hapticCue ? 'toggle-on' : 'toggle-off'} size={36} ink={hapticCue ? 'accent' : 'muted'} />
      </MenuRow>
    </Card>
  );
}
