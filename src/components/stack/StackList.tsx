import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useStackActions } from '../../hooks/stack/useStackActions';
import { getRowShift, useDragReorder, type DragReorder } from '../../hooks/useDragReorder';
import type { StackItem } from '../../services/stack/stackItem';
import { getStackEntries, type StackEntry, type StackItemEntry } from '../../utils/stackEntries';
import { ListCell } from '../lists/ListCell';
import { MAX_FONT_SCALES, Text } from '../ui/Text';
import { DragHandle } from './DragHandle';
import { StackItemSummary } from './StackItemSummary';
import { StackRow } from './StackRow';

const SHIFT_DURATION_MS = 150;

export function StackList({ items }: { items: StackItem[] }) {
  const listRef = useRef<FlashListRef<StackEntry>>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const { moveInStack } = useStackActions();
  // Dragging relies on known heights, so they follow the text size instead of being measured.
  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.round(Math.max(78, 44 * fontScale + 14));
  const headingHeight = Math.round(26 * Math.min(fontScale, MAX_FONT_SCALES.section) + 24);

  const entries = useMemo(
    () => getStackEntries(items, { rowHeight, headingHeight }),
    [items, rowHeight, headingHeight],
  );
  const reorder = useDragReorder<StackItem>({
    rowHeight,
    viewportHeight,
    getScrollOffset: () => listRef.current?.getAbsoluteLastScrollOffset() ?? 0,
    scrollToOffset: (offset) => listRef.current?.scrollToOffset({ offset, animated: false }),
    onDrop: (item, index) => moveInStack(item.id, index),
  });

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <FlashList
        ref={listRef}
        data={entries}
        CellRendererComponent={ListCell}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: entry }) =>
          entry.type === 'item' ? (
            <ReorderableRow entry={entry} reorder={reorder} height={rowHeight} />
          ) : (
            <View className="justify-end px-4 pb-2" style={{ height: headingHeight }}>
              <Text role="heading" variant="section">
                {entry.title}
              </Text>
            </View>
          )
        }
      />
      {reorder.drag && (
        <DraggedRow item={reorder.drag.item} top={reorder.dragTop} height={rowHeight} />
      )}
    </View>
  );
}

type ReorderableRowProps = {
  entry: StackItemEntry;
  reorder: DragReorder<StackItem>;
  height: number;
};

function ReorderableRow({ entry, reorder, height }: ReorderableRowProps) {
  const { drag } = reorder;
  const { item, index, count } = entry;
  const shift = drag?.item.kind === item.kind ? getRowShift(drag, index) : 0;
  return (
    <Animated.View
      style={{
        height,
        opacity: drag?.item.id === item.id ? 0 : 1,
        transform: [{ translateY: shift * height }],
        transitionProperty: drag ? 'transform' : 'none',
        transitionDuration: SHIFT_DURATION_MS,
      }}
    >
      <StackRow
        item={item}
        index={index}
        count={count}
        dragHandle={
          <DragHandle
            testID={`drag-handle-${item.id}`}
            onStart={() => reorder.startDrag(entry)}
            onMove={reorder.updateDrag}
            onEnd={reorder.endDrag}
          />
        }
      />
    </Animated.View>
  );
}

type DraggedRowProps = { item: StackItem; top: SharedValue<number>; height: number };

/** A copy above the list, because the list recycles the original once it scrolls out of view. */
function DraggedRow({ item, top, height }: DraggedRowProps) {
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: top.get() }] }));
  return (
    <Animated.View
      pointerEvents="none"
      style={[{ position: 'absolute', top: 0, left: 0, right: 0, height }, style]}
    >
      <View className="mx-2 flex-1 flex-row items-center gap-3 rounded-2xl border border-border bg-surface px-2">
        <StackItemSummary item={item} />
      </View>
    </Animated.View>
  );
}
