import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { layout, TOUCH_TARGET } from '../theme/metrics';
import { keyboardKeys } from './keyboardKeys';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'role'> {
  /** The accessible name. */
  label: string;
  role?: 'button' | 'switch' | 'radio' | 'checkbox';
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: named, large enough for a thumb, and visibly pressed. */
export default function Tappable({
  label,
  role = 'button',
  onPress,
  disabled,
  style,
  ...rest
}: TappableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && layout.disabled]}
      // react-native-web presses only buttons on Space.
      {...(role !== 'button' && !disabled && keyboardKeys({ ' ': onPress }))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
});
