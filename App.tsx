import './global.css';

import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';

import { ErrorState } from './src/components/ui/ErrorState';
import { AppProviders } from './src/context/AppProviders';
import type { DeviceAdapters } from './src/device/deviceAdapters';
import { useServicesLifecycle } from './src/hooks/useServicesLifecycle';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createServices } from './src/services/createServices';

type AppProps = { adapters: DeviceAdapters; apiUrl: string };

export function App({ adapters, apiUrl }: AppProps) {
  const [services] = useState(() => createServices(adapters, apiUrl));
  const { status, retry } = useServicesLifecycle(services);

  // The splash screen stays until the first view is rendered.
  if (status === 'loading') return null;

  return (
    <AppProviders services={services}>
      <StatusBar style="auto" />
      {status === 'ready' ? (
        <RootNavigator />
      ) : (
        <View className="flex-1 bg-background">
          <ErrorState
            title="Lightstack couldn’t start"
            message="Its saved data couldn’t be read. Nothing has been deleted."
            onRetry={retry}
          />
        </View>
      )}
    </AppProviders>
  );
}
