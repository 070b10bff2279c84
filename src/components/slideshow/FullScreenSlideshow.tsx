import { StatusBar } from 'expo-status-bar';
import { Pressable, View } from 'react-native';

import { useAutoHidingControls } from '../../hooks/slideshow/useAutoHidingControls';
import type { Slideshow } from '../../hooks/slideshow/useSlideshow';
import { useLayout } from '../../hooks/useLayout';
import { FadeView } from '../viewer/FadeView';
import { OverlayBar, TopBar } from '../viewer/OverlayBar';
import { PhotoCaption } from '../viewer/PhotoCaption';
import { FailureNotice } from './FailureNotice';
import { PlaybackControls } from './PlaybackControls';
import { SlideStage } from './SlideStage';

export type SlideshowViewProps = {
  slideshow: Slideshow;
  positionLabel: string | undefined;
  onClose: () => void;
};

/** The slideshow on the device's own screen. */
export function FullScreenSlideshow({ slideshow, positionLabel, onClose }: SlideshowViewProps) {
  const { slide, status, isPaused } = slideshow;
  const isWide = useLayout() !== 'compact';
  const controls = useAutoHidingControls(slide !== null && !isPaused);
  const areControlsVisible = controls.isVisible || status === 'failed';

  return (
    <View className="flex-1 bg-black">
      <StatusBar style="light" hidden={!areControlsVisible} animated />
      <Pressable
        role="button"
        aria-label={areControlsVisible ? 'Hide controls' : 'Show controls'}
        onPress={controls.toggle}
        onAccessibilityEscape={onClose}
        className="flex-1"
      >
        <SlideStage slideshow={slideshow} />
      </Pressable>
      <FadeView isVisible={areControlsVisible}>
        <TopBar label={positionLabel} closeLabel="End slideshow" onClose={onClose} />
        <OverlayBar edge="bottom">
          <View className="gap-3 px-4 pb-3">
            <FailureNotice slideshow={slideshow} />
            <View className={`gap-4 ${isWide ? 'flex-row items-center justify-end' : ''}`}>
              {slide && (
                <PhotoCaption photo={slide.photo} className={isWide ? 'flex-1' : 'items-center'} />
              )}
              <PlaybackControls
                slideshow={slideshow}
                isWide={isWide}
                onInteraction={controls.show}
              />
            </View>
          </View>
        </OverlayBar>
      </FadeView>
    </View>
  );
}
