import type BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRecordViewedPhoto } from '../../hooks/offline/useRecordViewedPhoto';
import { usePrefetchPhotoMetadata } from '../../hooks/photos/usePhotoMetadata';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useLayout } from '../../hooks/useLayout';
import type { PagedList } from '../../hooks/usePagedList';
import { useImageLoads } from '../../hooks/viewer/useImageLoads';
import { useSignInPrompt } from '../../hooks/viewer/useSignInPrompt';
import { TOP_BAR_HEIGHT, useViewerLayout } from '../../hooks/viewer/useViewerLayout';
import type { PhotoSource } from '../../services/photos/photoSource';
import type { Photo } from '../../types/api';
import { getDismissProgress } from '../../utils/dragGeometry';
import { formatPosition } from '../../utils/formatPosition';
import { FadeView } from './FadeView';
import { CLOSED_SHEET_INDEX, InfoDock, InfoSheet } from './info/InfoPanel';
import { PhotoPager } from './PhotoPager';
import { ViewerControls } from './ViewerControls';

/** The controls have faded out once a dismissal drag is this far along. */
const CONTROLS_FADE_PROGRESS = 0.2;
/** Between the photo and the info sheet below it. */
const INFO_SHEET_GAP = 8;

export type PhotoViewerProps = {
  source: PhotoSource;
  list: PagedList<Photo>;
  photo: Photo;
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
};

export function PhotoViewer(props: PhotoViewerProps) {
  const { list, photo, index, onIndexChange, onClose } = props;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isInfoOpen, setIsInfoOpen] = useState(useLayout() === 'expanded');
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const layout = useViewerLayout(isInfoOpen, areControlsVisible);
  const loads = useImageLoads();
  useRecordViewedPhoto(photo, photo.id in loads.sizes);
  const { dragY, backdropStyle, controlsStyle } = useDismissStyles();

  const sheetRef = useRef<BottomSheet>(null);
  const sheetIndex = useSharedValue(CLOSED_SHEET_INDEX);
  const isSheetOpen = isInfoOpen && !layout.canDockInfo;
  const closeSheet = (): void => sheetRef.current?.close();
  useAndroidBackButton(isSheetOpen && isFocused, closeSheet);
  const closeTopLayer = isSheetOpen ? closeSheet : onClose;

  const needsSignIn = useSignInPrompt(photo) !== null;
  const prefetchMetadata = usePrefetchPhotoMetadata();
  function openInfo(): void {
    if (!needsSignIn) prefetchMetadata(photo);
    setIsInfoOpen(true);
  }

  function handleVerticalSwipe(direction: 'up' | 'down'): void {
    if (direction === 'up') openInfo();
    else closeTopLayer();
  }

  return (
    <View className="flex-1 overflow-hidden" onAccessibilityEscape={closeTopLayer}>
      {isFocused && <StatusBar style="light" hidden={!areControlsVisible} animated />}
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <View className="flex-1 bg-black" />
      </Animated.View>
      <View style={{ marginTop: layout.viewportTop }}>
        <PhotoPager
          photos={list.items}
          photo={photo}
          index={index}
          positionLabel={formatPosition(index, list)}
          viewport={layout.viewport}
          dragY={dragY}
          infoFrame={{
            top: insets.top + TOP_BAR_HEIGHT,
            bottom: layout.viewport.height - layout.infoSheetHeight - INFO_SHEET_GAP,
            sheetIndex,
          }}
          isInfoSheetOpen={isSheetOpen}
          loads={loads}
          onIndexChange={onIndexChange}
          onTap={isSheetOpen ? closeSheet : () => setAreControlsVisible(!areControlsVisible)}
          onVerticalSwipe={handleVerticalSwipe}
        />
      </View>
      <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, controlsStyle]}>
        <View pointerEvents="box-none" className="flex-1 flex-row">
          <View pointerEvents="box-none" className="flex-1">
            <FadeView isVisible={areControlsVisible}>
              <ViewerControls
                {...props}
                layout={layout}
                loads={loads}
                isInfoOpen={isInfoOpen}
                onToggleInfo={isInfoOpen ? () => setIsInfoOpen(false) : openInfo}
              />
            </FadeView>
          </View>
          {layout.dockWidth > 0 && <InfoDock photo={photo} width={layout.dockWidth} />}
        </View>
      </Animated.View>
      {isSheetOpen && (
        <InfoSheet
          ref={sheetRef}
          photo={photo}
          height={layout.infoSheetHeight}
          sheetIndex={sheetIndex}
          onClose={() => setIsInfoOpen(false)}
        />
      )}
    </View>
  );
}

function useDismissStyles() {
  const dragY = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - getDismissProgress(dragY.get()) }));
  const controlsStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - getDismissProgress(dragY.get()) / CONTROLS_FADE_PROGRESS),
  }));
  return { dragY, backdropStyle, controlsStyle };
}
