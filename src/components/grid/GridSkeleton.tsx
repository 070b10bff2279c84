import { View } from 'react-native';

import { Skeleton } from '../ui/Skeleton';

const ROW_SHAPES = [
  [3, 2],
  [2, 1, 2],
  [1, 1],
  [2, 3, 2],
  [2, 3],
  [3, 2, 2],
  [1, 1],
];

export function GridSkeleton({ rowHeight }: { rowHeight: number }) {
  return (
    <Skeleton label="Loading photos">
      {ROW_SHAPES.map((shape, rowIndex) => (
        <View key={rowIndex} className="mb-0.5 flex-row gap-0.5" style={{ height: rowHeight }}>
          {shape.map((flex, tileIndex) => (
            <View key={tileIndex} className="bg-surface" style={{ flex }} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}
