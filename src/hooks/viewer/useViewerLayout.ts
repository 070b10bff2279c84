import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '../../types/size';
import { useLayout } from '../useLayout';

export const TOP_BAR_HEIGHT = 60;

const DOCK_WIDTH = 360;
/** The height of the filmstrip and the actions below it. */
const FILMSTRIP_BAR_HEIGHT = 144;
const INFO_SHEET_HEIGHT_FRACTION = 0.5;

export type ViewerLayout = {
  hasFilmstrip: boolean;
  /** True when the info panel opens beside the photo instead of as a sheet. */
  canDockInfo: boolean;
  /** 0 while no panel is docked. */
  dockWidth: number;
  infoSheetHeight: number;
  viewport: Size;
  viewportTop: number;
};

/** Divides the window between the photo, the bars and the info panel. */
export function useViewerLayout(isInfoOpen: boolean, areControlsVisible: boolean): ViewerLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const layout = useLayout();
  const hasFilmstrip = layout === 'expanded';
  // In landscape a sheet would leave almost no height for the photo.
  const canDockInfo = hasFilmstrip || (layout === 'medium' && width > height);
  const dockWidth = canDockInfo && isInfoOpen ? DOCK_WIDTH + insets.right : 0;

  const isBetweenBars = hasFilmstrip && areControlsVisible;
  const viewportTop = isBetweenBars ? insets.top + TOP_BAR_HEIGHT : 0;
  const viewportBottom = isBetweenBars ? insets.bottom + FILMSTRIP_BAR_HEIGHT : 0;
  const viewport = useMemo(
    () => ({ width: width - dockWidth, height: height - viewportTop - viewportBottom }),
    [width, height, dockWidth, viewportTop, viewportBottom],
  );

  const infoSheetHeight = Math.round(height * INFO_SHEET_HEIGHT_FRACTION);
  return { hasFilmstrip, canDockInfo, dockWidth, infoSheetHeight, viewport, viewportTop };
}
