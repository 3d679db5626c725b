import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import AppText from './AppText';

interface Props {
  label: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Puts a label above a control. The control carries the same words as its accessible name. */
export default function FieldLabel({ label, style, children }: Props) {
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="detail" ink="muted">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
