import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const HIDE_DELAY_MS = 4000;

type AutoHidingControls = {
  isVisible: boolean;
  toggle: () => void;
  /** Shows the controls and restarts the delay. */
  show: () => void;
};

/** While `canHide`, the controls hide after a few seconds without use, unless a screen reader is on. */
export function useAutoHidingControls(canHide: boolean): AutoHidingControls {
  // `show` stores a new object, which restarts the effect's timer.
  const [state, setState] = useState({ isVisible: true });
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  useEffect(() => {
    if (!canHide || isScreenReaderEnabled || !state.isVisible) return;
    const timer = setTimeout(() => setState({ isVisible: false }), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canHide, isScreenReaderEnabled, state]);

  return {
    isVisible: state.isVisible,
    toggle: () => setState({ isVisible: !state.isVisible }),
    show: () => setState({ isVisible: true }),
  };
}

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled), []);
  return isEnabled;
}
