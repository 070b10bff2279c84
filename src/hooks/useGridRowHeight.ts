import { useWindowDimensions } from 'react-native';

import { MEDIUM_LAYOUT_MIN_WIDTH } from '../config/theme';

const PHONE_ROW_HEIGHT = 130;
const TABLET_ROW_HEIGHT = 220;

/** Returns the target height of a row in the photo grid. */
export function useGridRowHeight(): number {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MEDIUM_LAYOUT_MIN_WIDTH;
  return isTablet ? TABLET_ROW_HEIGHT : PHONE_ROW_HEIGHT;
}
