import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  type InitialState,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { OfflineAnnouncer } from '../components/offline/OfflineAnnouncer';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { SheetHost } from '../components/ui/SheetHost';
import { ToastHost } from '../components/ui/ToastHost';
import { UploadQueueEffects } from '../components/uploads/UploadQueueEffects';
import { useThemeColors } from '../hooks/useThemeColors';
import { EditPhotoScreen } from '../screens/edit/EditPhotoScreen';
import { SlideshowScreen } from '../screens/slideshow/SlideshowScreen';
import { ComposerScreen } from '../screens/uploads/ComposerScreen';
import { ViewerScreen } from '../screens/viewer/ViewerScreen';
import { NativeStack } from './NativeStack';
import { sharedScreens } from './sharedScreens';
import { TabNavigator } from './TabNavigator';

/**
 * iOS shows a screen above a modal only if that screen is a modal too. `fullScreenModal` would
 * detach the root view, which measures the safe area and applies `<StatusBar>`.
 */
const PAGE_PRESENTATION = Platform.OS === 'ios' ? 'transparentModal' : 'card';

export function RootNavigator({ initialState }: { initialState?: InitialState }) {
  const { background, border } = useThemeColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, border } }),
    [background, border],
  );

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <UploadQueueEffects />
      <OfflineAnnouncer />
      <NativeStack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <RootScreenLayout>{children}</RootScreenLayout>}
      >
        <NativeStack.Screen name="Tabs" component={TabNavigator} />
        <NativeStack.Group screenOptions={{ presentation: 'transparentModal', animation: 'fade' }}>
          <NativeStack.Screen name="Viewer" component={ViewerScreen} />
          <NativeStack.Screen
            name="Slideshow"
            component={SlideshowScreen}
            options={{ autoHideHomeIndicator: true }}
          />
        </NativeStack.Group>
        <NativeStack.Group screenOptions={{ presentation: PAGE_PRESENTATION }}>
          <NativeStack.Screen name="EditPhoto" component={EditPhotoScreen} />
          <NativeStack.Screen name="Composer" component={ComposerScreen} />
          {sharedScreens}
        </NativeStack.Group>
      </NativeStack.Navigator>
    </NavigationContainer>
  );
}

/** Each root screen hosts its own sheets and toast, because an iOS modal covers those below it. */
function RootScreenLayout({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <View className="flex-1">
      <ErrorBoundary>
        <SheetHost>{children}</SheetHost>
      </ErrorBoundary>
      {isFocused && <ToastHost />}
    </View>
  );
}
