import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

export type DiscardGuard = {
  /** True while the user is being asked whether to discard. */
  isAsking: boolean;
  keepEditing: () => void;
  /** Leaves the screen without asking: after a save, or once the user has agreed. */
  leaveScreen: () => void;
};

/** While `hasChanges`, holds back every way of leaving the screen until the user decides. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  usePreventRemove(hasChanges && !isLeaving, ({ data }) => setBlockedAction(data.action));

  // In an effect, so that the guard is already lifted when the action is dispatched.
  useEffect(() => {
    if (!isLeaving) return;
    if (blockedAction) navigation.dispatch(blockedAction);
    else navigation.goBack();
  }, [isLeaving, blockedAction, navigation]);

  return {
    isAsking: blockedAction !== null && !isLeaving,
    keepEditing: () => setBlockedAction(null),
    leaveScreen: () => setIsLeaving(true),
  };
}
