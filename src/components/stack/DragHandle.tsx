import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Icon } from '../ui/Icon';

const ACTIVATION_DISTANCE = 2;

type DragHandleProps = {
  testID: string;
  onStart: () => void;
  onMove: (translationY: number) => void;
  onEnd: () => void;
};

/** Hidden from screen readers, which move a row through its custom actions. */
export function DragHandle({ testID, onStart, onMove, onEnd }: DragHandleProps) {
  const pan = usePanGesture({
    testID,
    runOnJS: true,
    minDistance: ACTIVATION_DISTANCE,
    onActivate: onStart,
    onUpdate: (event) => onMove(event.translationY),
    onFinalize: onEnd,
  });
  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden testID={testID} className="h-14 w-11 items-center justify-center">
        <Icon name="reorder-two-outline" size={24} color="secondary" />
      </View>
    </GestureDetector>
  );
}
