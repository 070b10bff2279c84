import type { ReactNode } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import { useOpenStackItem } from '../../hooks/stack/useOpenStackItem';
import { useStackActions } from '../../hooks/stack/useStackActions';
import { useStackItemSource } from '../../hooks/stack/useStackItemSource';
import type { StackItem } from '../../services/stack/stackItem';
import { getDisplayTitle } from '../../utils/titles';
import { IconButton } from '../ui/IconButton';
import { StackItemSummary } from './StackItemSummary';

type StackRowProps = {
  item: StackItem;
  /** The item's index among the `count` items of its kind. */
  index: number;
  count: number;
  dragHandle: ReactNode;
};

export function StackRow({ item, index, count, dragHandle }: StackRowProps) {
  const openItem = useOpenStackItem();
  const sourceText = useStackItemSource(item);
  const { moveInStack, removeFromStack } = useStackActions();
  const moves = [
    { name: 'moveUp', label: 'Move up', targetIndex: index - 1 },
    { name: 'moveDown', label: 'Move down', targetIndex: index + 1 },
    { name: 'moveToTop', label: 'Move to top', targetIndex: 0 },
  ].filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < count && targetIndex !== index);

  const performMove = (actionName: string): void => {
    const move = moves.find(({ name }) => name === actionName);
    if (!move) return;
    moveInStack(item.id, move.targetIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to ${move.targetIndex + 1} of ${count}`);
  };

  return (
    <View className="flex-1 flex-row items-center pl-4 pr-1.5">
      <Pressable
        testID="stack-item"
        role="button"
        aria-label={`${getDisplayTitle(item)}, ${sourceText}`}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={(event) => performMove(event.nativeEvent.actionName)}
        onPress={() => openItem(item)}
        className="flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <StackItemSummary item={item} />
      </Pressable>
      <IconButton
        icon="remove-circle-outline"
        label={`Remove ${getDisplayTitle(item)}`}
        variant="plain"
        color="secondary"
        onPress={() => removeFromStack(item.id)}
      />
      {dragHandle}
    </View>
  );
}
