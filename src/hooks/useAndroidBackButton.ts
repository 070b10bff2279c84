import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress` instead of leaving the screen. */
export function useAndroidBackButton(isEnabled: boolean, onPress: () => void): void {
  // The newest subscription handles the press, so a render must not renew it: a sheet would move
  // ahead of the sheet above it.
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
