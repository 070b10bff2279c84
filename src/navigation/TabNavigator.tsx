import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';

import { TabBar } from '../components/navigation/TabBar';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { useLayout } from '../hooks/useLayout';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StackScreen } from '../screens/stack/StackScreen';
import { NativeStack } from './NativeStack';
import { sharedScreens } from './sharedScreens';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const isCompact = useLayout() === 'compact';
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isCompact ? 'bottom' : 'left' }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="HomeTab">{() => <TabStack name="Home" screen={HomeScreen} />}</Tabs.Screen>
      <Tabs.Screen name="SearchTab">
        {() => <TabStack name="Search" screen={SearchScreen} />}
      </Tabs.Screen>
      <Tabs.Screen name="StackTab">
        {() => <TabStack name="Stack" screen={StackScreen} />}
      </Tabs.Screen>
      <Tabs.Screen name="SettingsTab">
        {() => <TabStack name="Settings" screen={SettingsScreen} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}

type TabStackProps = { name: 'Home' | 'Search' | 'Stack' | 'Settings'; screen: ComponentType };

function TabStack({ name, screen }: TabStackProps) {
  return (
    <NativeStack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <NativeStack.Screen name={name} component={screen} />
      {sharedScreens}
    </NativeStack.Navigator>
  );
}
