import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../../src/hooks/useKeyboardHeight';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** The events of a keyboard that extends 300 points above the bottom inset. */
const KEYBOARD =
  Platform.OS === 'ios'
    ? { showEvent: 'keyboardWillShow', hideEvent: 'keyboardWillHide', height: 334 }
    : { showEvent: 'keyboardDidShow', hideEvent: 'keyboardDidHide', height: 300 };

function InsetsProvider({ children }: { children: ReactNode }) {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}

async function emitKeyboardEvent(eventName: string): Promise<void> {
  const event = { endCoordinates: { height: KEYBOARD.height } };
  await act(() => DeviceEventEmitter.emit(eventName, event));
}

test('the keyboard height excludes the inset that the screen already pads', async () => {
  const { result } = await renderHook(useKeyboardHeight, { wrapper: InsetsProvider });

  await emitKeyboardEvent(KEYBOARD.showEvent);

  expect(result.current).toBe(300);
});

test('the keyboard height returns to 0', async () => {
  const { result } = await renderHook(useKeyboardHeight, { wrapper: InsetsProvider });
  await emitKeyboardEvent(KEYBOARD.showEvent);

  await emitKeyboardEvent(KEYBOARD.hideEvent);

  expect(result.current).toBe(0);
});
