import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Dimensions } from 'react-native';

import { AppProviders } from '../../src/context/AppProviders';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import type { ScreenParams } from '../../src/navigation/types';
import type { Services } from '../../src/services/createServices';
import type { Size } from '../../src/types/size';
import type { FakeData } from '../fake-server/data';
import { createTestEnvironment, loadServices, type TestEnvironment } from './testServices';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

export type TestRoute = {
  [Name in keyof ScreenParams]: { name: Name; params?: ScreenParams[Name] };
}[keyof ScreenParams];

type LaunchOptions = {
  /** Opens above the tabs. For a tab, use `{ name: 'Tabs', params: { screen: 'StackTab' } }`. */
  route?: TestRoute;
  window?: Size;
};

type RenderAppOptions = LaunchOptions & {
  /** What the fake server holds. Its `accounts` are linked on the device too. */
  data?: Partial<FakeData>;
  /** Runs before the launch, to add faults or to change the device. */
  prepare?: (environment: TestEnvironment) => unknown;
};

export type RenderedApp = TestEnvironment & {
  services: Services;
  /** Stops the app and launches it again with what the device has stored. */
  relaunch(options?: LaunchOptions): Promise<RenderedApp>;
};

/** Renders the whole app, with its real services and navigation, on a fake device and server. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const environment = await createTestEnvironment(options.data);
  await options.prepare?.(environment);
  return launchApp(environment, options);
}

async function launchApp(
  environment: TestEnvironment,
  { route, window = PHONE_WINDOW }: LaunchOptions = {},
): Promise<RenderedApp> {
  await resizeWindow(window);
  const services = await loadServices(environment.device);
  await render(<TestApp services={services} route={route} />);

  return {
    ...environment,
    services,
    async relaunch(options) {
      await screen.unmount();
      return launchApp(environment, { window, ...options });
    },
  };
}

export async function resizeWindow(size: Size): Promise<void> {
  const dimensions = { ...size, scale: 2, fontScale: 1 };
  await act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

function TestApp({ services, route }: { services: Services; route?: TestRoute }) {
  useEffect(() => services.start(), [services]);
  const routes = route && (route.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route]);
  return (
    <AppProviders services={services}>
      <RootNavigator initialState={routes && { routes }} />
    </AppProviders>
  );
}
