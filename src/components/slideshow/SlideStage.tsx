import { Image, type ImageRef } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Slideshow } from '../../hooks/slideshow/useSlideshow';
import { Spinner } from '../ui/Spinner';

const CROSS_FADE_TIMING = { duration: 600, reduceMotion: ReduceMotion.Never };

/** Fills its parent with the current slide, fading in over the previous one. */
export function SlideStage({ slideshow }: { slideshow: Slideshow }) {
  const { slide, previousSlide, status } = slideshow;
  return (
    <View className="flex-1 items-center justify-center overflow-hidden">
      {!slide && status !== 'failed' && <Spinner color="white" />}
      {[previousSlide, slide].map(
        (layer) => layer && <SlideLayer key={layer.serialNumber} image={layer.image} />,
      )}
    </View>
  );
}

function SlideLayer({ image }: { image: ImageRef }) {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, CROSS_FADE_TIMING)), [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      {/* Opaque, so that a wider previous photo fades out at the sides too. */}
      <View className="flex-1 bg-black">
        <Image
          source={image}
          contentFit="contain"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Animated.View>
  );
}
