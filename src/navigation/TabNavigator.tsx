import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBar } from '../components/navigation/TabBar';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { UploadProgressPill } from '../components/uploads/UploadProgressPill';
import { useLayout } from '../hooks/useLayout';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StackScreen } from '../screens/stack/StackScreen';
import { NativeStack } from './NativeStack';
import { sharedScreens } from './sharedScreens';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

/** Uploads shows the progress itself, and on Stack the pill would cover "Email all". */
const ROUTES_WITHOUT_UPLOAD_PILL = ['Uploads', 'Stack'];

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
      screenLayout={({ children, route }) => (
        <TabScreenLayout routeName={route.name}>{children}</TabScreenLayout>
      )}
    >
      <NativeStack.Screen name={name} component={screen} />
      {sharedScreens}
    </NativeStack.Navigator>
  );
}

function TabScreenLayout({ routeName, children }: { routeName: string; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const bottom = useLayout() === 'compact' ? 0 : insets.bottom;
  return (
    <View className="flex-1">
      <ErrorBoundary>{children}</ErrorBoundary>
      {!ROUTES_WITHOUT_UPLOAD_PILL.includes(routeName) && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-0 items-center"
          style={{ bottom }}
        >
          <UploadProgressPill />
        </View>
      )}
    </View>
  );
}
