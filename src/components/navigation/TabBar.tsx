import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useActiveAccount } from '../../hooks/accounts/useActiveAccount';
import { useServiceInfo } from '../../hooks/accounts/useServiceInfo';
import { useLayout } from '../../hooks/useLayout';
import type { TabParams } from '../../navigation/types';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const TABS = {
  HomeTab: { label: 'Home', icon: 'home' },
  SearchTab: { label: 'Search', icon: 'search' },
  StackTab: { label: 'Stack', icon: 'layers' },
  SettingsTab: { label: 'Settings', icon: 'settings' },
} as const;

/** Bottom tabs on a compact window, a rail otherwise. Upload opens the composer; it is no tab. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const isRail = useLayout() !== 'compact';
  const isSocialAccount = useServiceInfo(useActiveAccount()?.service)?.kind === 'social';

  const renderTab = (name: keyof TabParams): ReactNode => {
    const route = state.routes.find((candidate) => candidate.name === name);
    const isSelected = route === state.routes[state.index];
    const { label, icon } = TABS[name];
    const selectTab = (): void => {
      // The nested stack listens for this event to return to its first screen.
      navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(name);
    };
    return (
      <TabButton label={label} isSelected={isSelected} isRail={isRail} onPress={selectTab}>
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={25}
          color={isSelected ? 'accent' : 'secondary'}
        />
      </TabButton>
    );
  };

  return (
    <View
      role="tablist"
      className={`border-border bg-background ${isRail ? 'border-r' : 'flex-row border-t'}`}
      style={
        isRail
          ? { paddingTop: insets.top + 8, paddingLeft: insets.left, paddingBottom: insets.bottom }
          : { paddingBottom: insets.bottom }
      }
    >
      {renderTab('HomeTab')}
      {!isSocialAccount && renderTab('SearchTab')}
      {!isSocialAccount && (
        <TabButton label="Upload" isRail={isRail} onPress={() => navigation.navigate('Composer')}>
          <View className="h-8 w-8 items-center justify-center rounded-full bg-brand">
            <Icon name="camera" size={18} color="white" />
          </View>
        </TabButton>
      )}
      {renderTab('StackTab')}
      {renderTab('SettingsTab')}
    </View>
  );
}

type TabButtonProps = {
  label: string;
  isSelected?: boolean;
  isRail: boolean;
  onPress: () => void;
  children: ReactNode;
};

function TabButton({ label, isSelected = false, isRail, onPress, children }: TabButtonProps) {
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className={`items-center justify-center active:opacity-60 ${isRail ? 'h-[68px] w-20 shrink' : 'h-[58px] flex-1'}`}
    >
      <View className="h-8 items-center justify-center">{children}</View>
      <Text
        variant="caption"
        color={isSelected ? 'accent' : 'secondary'}
        maxFontSizeMultiplier={1.2}
        className="font-medium"
      >
        {label}
      </Text>
    </Pressable>
  );
}
