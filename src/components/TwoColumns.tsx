import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/metrics';
import { useIsWide } from './useIsWide';

/** Side by side in a wide window, and one under the other in a narrow one. */
export default function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isWide = useIsWide();
  const column = [layout.stack, isWide && layout.fill];
  return (
    <View style={isWide ? styles.beside : layout.stack}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row', gap: 20 } });
