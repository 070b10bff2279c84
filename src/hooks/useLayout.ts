import { useWindowDimensions } from 'react-native';

import { EXPANDED_LAYOUT_MIN_WIDTH, MEDIUM_LAYOUT_MIN_WIDTH } from '../config/theme';

export type Layout = 'compact' | 'medium' | 'expanded';

/** Classifies the current window width, so that rotation and split view change the layout. */
export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  if (width >= EXPANDED_LAYOUT_MIN_WIDTH) return 'expanded';
  return width >= MEDIUM_LAYOUT_MIN_WIDTH ? 'medium' : 'compact';
}
