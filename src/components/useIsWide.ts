import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '../theme/metrics';

/** Whether two columns fit, at the reader's text size. */
export function useIsWide() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) >= WIDE_FROM;
}
