import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { interfaceLanguage } from '../domain/settings';
import { i18n } from '../i18n/i18n';
import { darkTheme, lightTheme } from '../theme/themes';
import { useSettings } from './useStores';

export function usePreferredTheme() {
  const appearance = useSettings((state) => state.settings.appearance);
  const systemAppearance = useColorScheme();
  return (appearance === 'system' ? systemAppearance : appearance) === 'light' ? lightTheme : darkTheme;
}

export function usePreferredLanguage() {
  const choice = useSettings((state) => state.settings.language);
  const deviceLanguages = useLocales().map((locale) => locale.languageCode);
  const language = interfaceLanguage(choice, deviceLanguages);
  useLayoutEffect(() => {
    // The texts are bundled, so this is done when it returns.
    void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}
