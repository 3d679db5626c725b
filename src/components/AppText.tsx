import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Ink } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  ink?: Ink;
  centered?: boolean;
}

export default function AppText({ variant = 'body', ink = 'text', centered, style, ...rest }: Props) {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={theme.maxFontScale}
      style={[styles.text, variants[variant], centered && styles.centered, { color: theme[ink] }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

const variants = StyleSheet.create({
  caption: { fontSize: 12 },
  tag: { fontSize: 12, fontWeight: '700' },
  detail: { fontSize: 13, lineHeight: 18 },
  row: { fontSize: 14, lineHeight: 20 },
  control: { fontSize: 14, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  section: { fontSize: 15, fontWeight: '800' },
  input: { fontSize: 16 },
  title: { fontSize: 16, fontWeight: '700' },
  action: { fontSize: 16, fontWeight: '800' },
  heading: { fontSize: 18, fontWeight: '800' },
  figure: { fontSize: 22, fontWeight: '800' },
});
