import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '../../theme/metrics';

/** How the console divides the window, so that no control ever scrolls. */
export function useDeskShape() {
  const { width, height, fontScale } = useWindowDimensions();
  const isLow = height < 700;
  const isTablet = width >= WIDE_FROM && !isLow;
  // A tablet's open scenario choices need a tall window to stand under the list.
  const hasTwoPanes = width > height || (isTablet && height < 1000);
  const overviewWidth = hasTwoPanes ? width * 0.44 : width;
  return {
    isTablet,
    hasTwoPanes,
    /** The overview drops its ornaments, to keep its words. */
    isCramped: overviewWidth / fontScale < 390,
    ringSize: isLow ? 104 : overviewWidth < 480 ? 124 : 190,
    keyHeight: isTablet ? 100 : isLow ? 58 : 74,
  };
}
