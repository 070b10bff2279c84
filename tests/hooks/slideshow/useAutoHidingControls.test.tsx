import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  HIDE_DELAY_MS,
  useAutoHidingControls,
} from '../../../src/hooks/slideshow/useAutoHidingControls';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

async function renderControls({ canHide = true, isScreenReaderEnabled = false } = {}) {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(isScreenReaderEnabled);
  const { result } = await renderHook(() => useAutoHidingControls(canHide));
  return result;
}

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test('the controls hide after the delay', async () => {
  const controls = await renderControls();
  await advanceTime(HIDE_DELAY_MS);
  expect(controls.current.isVisible).toBe(false);
});

test('using a control restarts the delay', async () => {
  const controls = await renderControls();
  await advanceTime(HIDE_DELAY_MS - 1);

  await act(() => controls.current.show());

  await advanceTime(HIDE_DELAY_MS - 1);
  expect(controls.current.isVisible).toBe(true);
});

test('a tap shows hidden controls', async () => {
  const controls = await renderControls();
  await advanceTime(HIDE_DELAY_MS);

  await act(() => controls.current.toggle());

  expect(controls.current.isVisible).toBe(true);
});

test.each([
  ['the slideshow is paused', { canHide: false }],
  ['a screen reader is on', { isScreenReaderEnabled: true }],
])('the controls stay while %s', async (_description, options) => {
  const controls = await renderControls(options);
  await advanceTime(HIDE_DELAY_MS);
  expect(controls.current.isVisible).toBe(true);
});
