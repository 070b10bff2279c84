import { useEffect, useState } from 'react';

const HIDE_DELAY_MS = 4000;

type AutoHidingControls = {
  isVisible: boolean;
  toggle: () => void;
  /** Shows the controls and restarts the delay. */
  show: () => void;
};

/** While `canHide`, the controls hide after a few seconds without use. */
export function useAutoHidingControls(canHide: boolean): AutoHidingControls {
  // `show` stores a new object, which restarts the effect's timer.
  const [state, setState] = useState({ isVisible: true });

  useEffect(() => {
    if (!canHide || !state.isVisible) return;
    const timer = setTimeout(() => setState({ isVisible: false }), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canHide, state]);

  return {
    isVisible: state.isVisible,
    toggle: () => setState({ isVisible: !state.isVisible }),
    show: () => setState({ isVisible: true }),
  };
}
