import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';

const FADE_TIMING = { duration: 180, reduceMotion: ReduceMotion.Never };

/** An overlay that fades. While hidden it takes no touches and screen readers skip it. */
export function FadeView({ isVisible, children }: { isVisible: boolean; children: ReactNode }) {
  const style = useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0, FADE_TIMING) }));
  return (
    <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, style]}>
      <View
        aria-hidden={!isVisible}
        pointerEvents={isVisible ? 'box-none' : 'none'}
        className="flex-1"
      >
        {children}
      </View>
    </Animated.View>
  );
}
