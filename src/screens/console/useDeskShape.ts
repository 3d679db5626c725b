import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '../../theme/metrics';

/** How the console divides the window, so that no control ever scrolls. */
export function useDeskShape() {
  const { width, height } = useWindowDimensions();
  const isTablet = width >= WIDE_FROM && height >= 700;
  const isLow = height < 700;
  return {
    isTablet,
    hasTwoPanes: width > height,
    ringSize: isTablet ? 190 : isLow ? 104 : 124,
    keyHeight: isTablet ? 100 : isLow ? 58 : 74,
  };
}
