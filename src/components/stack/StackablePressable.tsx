import type { ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsInStack } from '../../hooks/stack/useStackItems';
import { useStackActions } from '../../hooks/stack/useStackActions';
import type { StackTarget } from '../../services/stack/stackItem';
import { Icon } from '../ui/Icon';

const LONG_PRESS_DELAY_MS = 350;

type StackablePressableProps = {
  target: StackTarget;
  label: string;
  onPress: () => void;
  testID: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A tile whose long-press toggles the stack mark. Screen readers get that as a custom action. */
export function StackablePressable({ target, label, children, ...props }: StackablePressableProps) {
  const isInStack = useIsInStack(target.id);
  const { toggleInStack } = useStackActions();
  const actionLabel = isInStack ? 'Remove from stack' : 'Add to stack';

  return (
    <Pressable
      role="button"
      aria-label={isInStack ? `${label}, in stack` : label}
      accessibilityActions={[{ name: 'toggleInStack', label: actionLabel }]}
      onAccessibilityAction={() => toggleInStack(target)}
      onLongPress={() => toggleInStack(target)}
      delayLongPress={LONG_PRESS_DELAY_MS}
      className="active:opacity-80"
      {...props}
    >
      {children}
      {isInStack && (
        <View className="absolute right-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full bg-brand">
          <Icon name="layers" size={14} color="white" />
        </View>
      )}
    </Pressable>
  );
}
