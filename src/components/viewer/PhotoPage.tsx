import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import type { ImageLoads } from '../../hooks/viewer/useImageLoads';
import { PAGE_GAP } from '../../hooks/viewer/usePagerDrag';
import { getPageZoom, type ZoomValues } from '../../hooks/viewer/useZoom';
import type { Photo } from '../../types/api';
import { getDismissProgress, getDismissScale } from '../../utils/dragGeometry';
import { clampValue, fitSize, type ZoomLayout } from '../../utils/zoomGeometry';
import { CachedPhotoImage } from '../photos/PhotoImage';
import { RemoteImage } from '../photos/RemoteImage';

/** The part of the viewport that stays visible above the info sheet. */
export type InfoFrame = { top: number; bottom: number; sheetIndex: SharedValue<number> };

type PhotoPageProps = {
  photo: Photo;
  index: number;
  layout: ZoomLayout;
  /** The height of the first image of a photo that no screen has shown yet. */
  thumbnailHeight: number;
  position: SharedValue<number>;
  dragY: SharedValue<number>;
  zoom: ZoomValues;
  infoFrame: InfoFrame;
  loads: ImageLoads;
};

export function PhotoPage(props: PhotoPageProps) {
  const { photo, layout, thumbnailHeight, loads } = props;
  const { pageStyle, photoStyle } = usePageStyles(props);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { overflow: 'hidden' }, pageStyle]}>
      <Animated.View testID={`viewer-page-${props.index}`} style={[{ flex: 1 }, photoStyle]}>
        <CachedPhotoImage
          photo={photo}
          width={(thumbnailHeight * layout.content.width) / layout.content.height}
          height={thumbnailHeight}
          contentFit="contain"
          transition={0}
        />
        {!loads.failedPhotoIds.includes(photo.id) && (
          <RemoteImage
            testID={`viewer-image-${props.index}`}
            url={photo.largeUrl}
            accountId={photo.accountId}
            itemId={photo.id}
            contentFit="contain"
            // Zooming needs every pixel of the rendition, not only those that fit the view.
            allowDownscaling={false}
            onLoad={({ source }) => loads.recordLoad(photo.id, source)}
            onError={() => loads.recordFailure(photo.id)}
          />
        )}
      </Animated.View>
    </Animated.View>
  );
}

function usePageStyles({ index, layout, position, dragY, zoom, infoFrame }: PhotoPageProps) {
  const isMotionReduced = useReducedMotion();
  const { viewport, content } = layout;
  const { top, bottom, sheetIndex } = infoFrame;
  const framedSize = fitSize(content, { width: viewport.width, height: bottom - top });
  const framedScale = framedSize.width / content.width;
  const framedOffsetY = (top + bottom - viewport.height) / 2;

  const pageStyle = useAnimatedStyle(() => {
    const distance = index - position.get();
    if (!isMotionReduced) {
      return { transform: [{ translateX: distance * (viewport.width + PAGE_GAP) }] };
    }
    const visibility = clampValue(1 - Math.abs(distance), 0, 1);
    return { opacity: visibility * (1 - getDismissProgress(dragY.get())) };
  });

  const photoStyle = useAnimatedStyle(() => {
    const { scale, x, y } = getPageZoom(zoom, index);
    const offsetY = isMotionReduced ? 0 : dragY.get();
    const infoProgress = clampValue(sheetIndex.get() + 1, 0, 1);
    return {
      transform: [
        { translateX: x },
        { translateY: y + offsetY + framedOffsetY * infoProgress },
        { scale: scale * getDismissScale(offsetY) * (1 + (framedScale - 1) * infoProgress) },
      ],
    };
  });

  return { pageStyle, photoStyle };
}
