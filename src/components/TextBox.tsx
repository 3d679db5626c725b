import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { useFieldStyles } from './fieldStyles';

export interface TextBoxProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export default function TextBox({ label, invalid, style, ...rest }: TextBoxProps) {
  const theme = useTheme();
  const styles = useFieldStyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={theme.muted}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={theme.maxFontScale}
      style={[styles.box, styles.text, rest.multiline && styles.multiline, invalid && styles.invalid, style]}
      {...rest}
    />
  );
}
