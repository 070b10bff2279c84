import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentToast } from '../../context/ToastContext';
import { Text } from './Text';

/** Clears the tab bar, the viewer's actions and a form's submit button. */
const BOTTOM_OFFSET = 132;

export function ToastHost() {
  const toast = useCurrentToast();
  const insets = useSafeAreaInsets();
  if (!toast) return null;

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center px-4"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <View
        testID="toast"
        role="status"
        pointerEvents={toast.action ? 'auto' : 'none'}
        className="min-h-11 max-w-md flex-row items-center gap-4 rounded-3xl bg-toast px-5"
      >
        <Text variant="label" color="white" className="shrink py-3">
          {toast.message}
        </Text>
        {toast.action && (
          <Pressable
            role="button"
            onPress={toast.action.onPress}
            className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
          >
            <Text variant="label" color="on-black-accent" className="font-semibold">
              {toast.action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
