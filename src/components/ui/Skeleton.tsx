import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;
const ROW_KEYS = [1, 2, 3, 4, 5, 6];

/** Pulses its children, which are `bg-surface` shapes that outline the content being loaded. */
export function Skeleton({ children, label = 'Loading' }: { children: ReactNode; label?: string }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const pulse = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(pulse, -1, true));
  }, [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <View accessible role="progressbar" aria-label={label} className="shrink overflow-hidden">
      <Animated.View style={style}>{children}</Animated.View>
    </View>
  );
}

export function ListSkeleton({ className = 'px-4' }: { className?: string }) {
  return (
    <Skeleton>
      {ROW_KEYS.map((key) => (
        <View key={key} className={`flex-row items-center gap-3 py-2 ${className}`}>
          <View className="h-14 w-14 rounded-xl bg-surface" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-1/2 rounded-full bg-surface" />
            <View className="h-3 w-1/3 rounded-full bg-surface" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
