import { StatusBar } from 'expo-status-bar';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOP_BAR_HEIGHT } from '../../hooks/viewer/useViewerLayout';
import type { Photo } from '../../types/api';
import { getDisplayTitle } from '../../utils/titles';
import { Thumbnail } from '../photos/Thumbnail';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TopBar } from '../viewer/OverlayBar';
import { PhotoCaption } from '../viewer/PhotoCaption';
import { FailureNotice } from './FailureNotice';
import type { SlideshowViewProps } from './FullScreenSlideshow';
import { PlaybackControls } from './PlaybackControls';
import { SlideStage } from './SlideStage';

/** The device's screen while the slideshow plays on an external display. */
export function SlideshowRemote({ slideshow, positionLabel, onClose }: SlideshowViewProps) {
  const { slide, nextPhoto, isPaused } = slideshow;
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  return (
    <View className="flex-1 bg-black">
      <StatusBar style="light" />
      <ScrollView
        contentContainerClassName="grow justify-center"
        contentContainerStyle={{
          paddingTop: insets.top + TOP_BAR_HEIGHT,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        }}
      >
        <View
          className={`w-full gap-5 self-center px-4 pb-4 ${isLandscape ? 'max-w-5xl flex-row items-center' : 'max-w-form'}`}
        >
          <View className={`gap-3 ${isLandscape ? 'flex-1' : ''}`}>
            <View className="flex-row items-center justify-center gap-2">
              <Icon name="tv-outline" size={18} color="on-black-accent" />
              <Text role="heading" variant="label" color="on-black-accent" className="shrink">
                {isPaused ? 'Paused on the external display' : 'Playing on the external display'}
              </Text>
            </View>
            <View className="aspect-video overflow-hidden rounded-2xl border border-toast">
              <SlideStage slideshow={slideshow} />
            </View>
          </View>
          <View className={isLandscape ? 'w-80 gap-4' : 'gap-6'}>
            {slide && <PhotoCaption photo={slide.photo} className="items-center" />}
            <FailureNotice slideshow={slideshow} />
            <PlaybackControls slideshow={slideshow} />
            <NextPhoto photo={nextPhoto} />
          </View>
        </View>
      </ScrollView>
      <TopBar label={positionLabel} closeLabel="End slideshow" onClose={onClose} />
    </View>
  );
}

function NextPhoto({ photo }: { photo: Photo | undefined }) {
  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-toast/80 p-2.5">
      <Thumbnail
        url={photo?.thumbUrl ?? null}
        accountId={photo?.accountId ?? null}
        itemId={photo?.id}
      />
      <View className="flex-1">
        <Text variant="secondary" color="on-black-secondary">
          Up next
        </Text>
        <Text variant="strong" color="white" numberOfLines={1}>
          {photo ? getDisplayTitle(photo) : 'Loading…'}
        </Text>
      </View>
    </View>
  );
}
