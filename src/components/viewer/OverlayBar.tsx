import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemeColors } from '../../hooks/useThemeColors';
import { TOP_BAR_HEIGHT } from '../../hooks/viewer/useViewerLayout';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** How far the scrim fades out beyond its bar. */
const SCRIM_FADE_HEIGHT = 48;
/** Hexadecimal alpha at which white text keeps its contrast over a white photo. */
const SCRIM_ALPHA = 'B3';

type OverlayBarProps = {
  edge: 'top' | 'bottom';
  /** False when a panel, not the window's edge, is at the bar's right. */
  hasRightInset?: boolean;
  /** False when the photo ends before the bar. */
  hasScrim?: boolean;
  children: ReactNode;
};

/** Controls at one edge of a photo, over a scrim and clear of the safe area. */
export function OverlayBar({
  edge,
  hasRightInset = true,
  hasScrim = true,
  children,
}: OverlayBarProps) {
  const insets = useSafeAreaInsets();
  const isTop = edge === 'top';

  return (
    <View
      pointerEvents="box-none"
      className={`absolute inset-x-0 ${isTop ? 'top-0' : 'bottom-0'}`}
      style={{
        paddingTop: isTop ? insets.top : SCRIM_FADE_HEIGHT,
        paddingBottom: isTop ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: hasRightInset ? insets.right : 0,
      }}
    >
      {hasScrim && <Scrim edge={edge} />}
      {children}
    </View>
  );
}

function Scrim({ edge }: Pick<OverlayBarProps, 'edge'>) {
  const { black } = useThemeColors();
  const [dark, clear] = [`${black}${SCRIM_ALPHA}`, `${black}00`];
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      {edge === 'top' ? (
        <LinearGradient colors={[dark, clear]} style={{ flex: 1 }} />
      ) : (
        <>
          <LinearGradient colors={[clear, dark]} style={{ height: SCRIM_FADE_HEIGHT }} />
          <View className="flex-1" style={{ backgroundColor: dark }} />
        </>
      )}
    </View>
  );
}

type TopBarProps = {
  label?: string;
  closeLabel: string;
  onClose: () => void;
  hasRightInset?: boolean;
  /** One icon button. */
  children?: ReactNode;
};

export function TopBar({ label, closeLabel, onClose, hasRightInset, children }: TopBarProps) {
  return (
    <OverlayBar edge="top" hasRightInset={hasRightInset}>
      <View
        pointerEvents="box-none"
        className="flex-row items-center justify-between px-3.5"
        style={{ height: TOP_BAR_HEIGHT }}
      >
        <IconButton icon="close" label={closeLabel} variant="overlay" onPress={onClose} />
        {label && (
          <View pointerEvents="none" className="rounded-full bg-black/50 px-3 py-1">
            <Text variant="label" color="white" maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          </View>
        )}
        <View className="w-11">{children}</View>
      </View>
    </OverlayBar>
  );
}
