import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../hooks/useStores';

const DOUBLE_TAP_MS = 350;

/** Covers controls that have just appeared under the thumb, so the second half of a double tap misses them. */
export default function DoubleTapShield() {
  const { clock } = useStores().services;
  const [isUp, setUp] = useState(true);
  useEffect(() => clock.after(DOUBLE_TAP_MS, () => setUp(false)), [clock]);
  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
