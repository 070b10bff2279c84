import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useThemeColors } from '../../hooks/useThemeColors';
import type { Photo } from '../../types/api';
import { PhotoImage } from '../photos/PhotoImage';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const SUBTITLE = 'Today’s most interesting photos';
const ASPECT_RATIO = 5 / 3;
const MAX_HEIGHT = 340;
/** Keeps the next section in view on a phone in landscape. */
const MAX_WINDOW_FRACTION = 0.45;

type ExploreCardProps = { cover: Photo | undefined; onPress: () => void };

export function ExploreCard({ cover, onPress }: ExploreCardProps) {
  const colors = useThemeColors();
  const [width, onLayout] = useMeasuredWidth();
  const windowHeight = useWindowDimensions().height;
  const height = Math.min(width / ASPECT_RATIO, MAX_HEIGHT, windowHeight * MAX_WINDOW_FRACTION);
  return (
    <Pressable
      role="button"
      aria-label={`Explore, ${SUBTITLE}`}
      onPress={onPress}
      onLayout={onLayout}
      className="mx-4 justify-end overflow-hidden rounded-2xl bg-toast active:opacity-80"
      style={{ minHeight: height }}
    >
      <View className="absolute right-4 top-4 opacity-30">
        <Icon name="compass-outline" size={72} color="white" />
      </View>
      {cover && <PhotoImage photo={cover} width={width} height={height} />}
      <View className="px-4 pb-4 pt-14">
        <LinearGradient
          colors={[`${colors.black}00`, `${colors.black}80`, `${colors.black}B8`]}
          locations={[0, 0.5, 1]}
          style={StyleSheet.absoluteFill}
        />
        <Text variant="section" color="white">
          Explore
        </Text>
        <Text variant="secondary" color="white">
          {SUBTITLE}
        </Text>
      </View>
    </Pressable>
  );
}
