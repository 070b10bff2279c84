import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';

type ScreenProps = {
  children: ReactNode;
  /** Centres the content at the form width on wide windows. */
  isNarrow?: boolean;
};

/** A page that pads the safe area on each side that the tab bar or the rail does not cover. */
export function Screen({ children, isNarrow = false }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isCompact = useLayout() === 'compact';

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: isInsideTabs && isCompact ? 0 : insets.bottom,
        paddingLeft: isInsideTabs && !isCompact ? 0 : insets.left,
      }}
    >
      <View className={`w-full flex-1 self-center ${isNarrow ? 'max-w-form' : ''}`}>
        {children}
      </View>
    </View>
  );
}
