import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkTheme, type Theme } from './themes';

export const ThemeContext = createContext(darkTheme);

export const useTheme = () => useContext(ThemeContext);

/** Makes a hook for a style sheet that depends on the theme. The sheet is built once per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const sheets = new Map<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
