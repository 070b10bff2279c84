import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { PHONE_WINDOW, resizeWindow, TABLET_WINDOW } from '../../dev/test-support/renderApp';
import { Screen } from '../../src/components/ui/Screen';

const INSETS = { top: 47, right: 10, bottom: 34, left: 20 };
const FULL_PADDING = { paddingTop: 47, paddingRight: 10, paddingBottom: 34, paddingLeft: 20 };

async function renderScreen(tabBarHeight: number | undefined): Promise<void> {
  await render(
    <SafeAreaInsetsContext value={INSETS}>
      <BottomTabBarHeightContext value={tabBarHeight}>
        <Screen>{null}</Screen>
      </BottomTabBarHeightContext>
    </SafeAreaInsetsContext>,
  );
}

test('a screen above the tabs pads every inset', async () => {
  await resizeWindow(PHONE_WINDOW);
  await renderScreen(undefined);
  expect(screen.root).toHaveStyle(FULL_PADDING);
});

test('a screen leaves the bottom inset to the tab bar', async () => {
  await resizeWindow(PHONE_WINDOW);
  await renderScreen(49);
  expect(screen.root).toHaveStyle({ ...FULL_PADDING, paddingBottom: 0 });
});

test('a screen leaves the left inset to the rail', async () => {
  await resizeWindow(TABLET_WINDOW);
  await renderScreen(0);
  expect(screen.root).toHaveStyle({ ...FULL_PADDING, paddingLeft: 0 });
});
