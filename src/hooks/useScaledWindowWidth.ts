import { useWindowDimensions } from 'react-native';

/** Below this scaled width, a row has no room for text beside a labelled control. */
const MIN_WIDTH_FOR_TEXT_ROWS = 280;

/** The width at which default-size text would wrap as the user's text size does in this window. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Whether large text needs a row's label and its control one above the other. */
export function useIsRowStacked(): boolean {
  return useScaledWindowWidth() < MIN_WIDTH_FOR_TEXT_ROWS;
}
