import { useMemo } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useExclusiveGestures,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { useGridRowHeight } from '../../hooks/useGridRowHeight';
import type { ImageLoads } from '../../hooks/viewer/useImageLoads';
import { usePagerDrag } from '../../hooks/viewer/usePagerDrag';
import { useZoom } from '../../hooks/viewer/useZoom';
import type { Photo } from '../../types/api';
import type { Size } from '../../types/size';
import { getDisplayTitle } from '../../utils/titles';
import { fitSize } from '../../utils/zoomGeometry';
import { PhotoPage, type InfoFrame } from './PhotoPage';

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: 'Next photo' },
  { name: 'decrement', label: 'Previous photo' },
  { name: 'activate', label: 'Show or hide the controls' },
];

type PhotoPagerProps = {
  photos: Photo[];
  photo: Photo;
  index: number;
  positionLabel: string;
  viewport: Size;
  dragY: SharedValue<number>;
  infoFrame: InfoFrame;
  isInfoSheetOpen: boolean;
  loads: ImageLoads;
  onIndexChange: (index: number) => void;
  onTap: () => void;
  onVerticalSwipe: (direction: 'up' | 'down') => void;
};

function getContentSize(photo: Photo, loads: ImageLoads, viewport: Size): Size {
  const { width, height } = loads.sizes[photo.id] ?? photo;
  return width && height ? fitSize({ width, height }, viewport) : viewport;
}

/** Renders the current photo and one neighbour on each side, which preloads them. */
export function PhotoPager(props: PhotoPagerProps) {
  const { photos, photo, index, viewport, dragY, loads, onIndexChange, onTap } = props;
  const { gesture, position, zoom } = usePagerGestures(props);
  const thumbnailHeight = useGridRowHeight();
  const firstIndex = Math.max(0, index - 1);

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'activate') onTap();
    else onIndexChange(index + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={getDisplayTitle(photo)}
        aria-valuemin={1}
        aria-valuemax={photos.length}
        aria-valuenow={index + 1}
        aria-valuetext={props.positionLabel}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={runAccessibilityAction}
        className="overflow-hidden"
        style={viewport}
      >
        {photos.slice(firstIndex, index + 2).map((pagePhoto, offset) => (
          <PhotoPage
            key={pagePhoto.id}
            photo={pagePhoto}
            index={firstIndex + offset}
            layout={{ viewport, content: getContentSize(pagePhoto, loads, viewport) }}
            thumbnailHeight={thumbnailHeight}
            position={position}
            dragY={dragY}
            zoom={zoom}
            infoFrame={props.infoFrame}
            loads={loads}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

function usePagerGestures(props: PhotoPagerProps) {
  const { photo, index, viewport, loads, isInfoSheetOpen } = props;
  const { width, height } = getContentSize(photo, loads, viewport);
  const layout = useMemo(
    () => ({ viewport, content: { width, height } }),
    [viewport, width, height],
  );

  const { zoom, pinch, doubleTap } = useZoom({ index, layout, isEnabled: !isInfoSheetOpen });
  const { position, pan } = usePagerDrag({
    index,
    lastIndex: props.photos.length - 1,
    layout,
    zoom,
    dragY: props.dragY,
    isDismissible: !isInfoSheetOpen,
    onIndexChange: props.onIndexChange,
    onVerticalSwipe: props.onVerticalSwipe,
  });
  const tap = useTapGesture({ testID: 'viewer-tap', runOnJS: true, onActivate: props.onTap });

  const movement = useSimultaneousGestures(pinch, pan);
  const taps = useExclusiveGestures(doubleTap, tap);
  return { gesture: useCompetingGestures(movement, taps), position, zoom };
}
