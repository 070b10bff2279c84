import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 6000;

export type ToastAction = { label: string; onPress: () => void };
export type Toast = { message: string; action?: ToastAction };
export type ShowToast = (message: string, action?: ToastAction) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);
const CurrentToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((message, action) => {
    const runActionOnce = (): void => {
      setToast(null);
      action?.onPress();
    };
    setToast({ message, action: action && { label: action.label, onPress: runActionOnce } });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext);
}
