import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, type Ref } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FORM_WIDTH, PAGE_PADDING } from '../../../config/theme';
import { TOP_BAR_HEIGHT } from '../../../hooks/viewer/useViewerLayout';
import type { Photo } from '../../../types/api';
import { SheetBackground, SheetHandle, UNGROUPED_ACCESSIBILITY_PROPS } from '../../ui/Sheet';
import { PhotoInfo } from './PhotoInfo';

export const CLOSED_SHEET_INDEX = -1;

type InfoSheetProps = {
  ref: Ref<BottomSheet>;
  photo: Photo;
  /** The height at which it opens. It can be dragged to the top bar. */
  height: number;
  /** Receives the sheet's animated snap index. */
  sheetIndex: SharedValue<number>;
  onClose: () => void;
};

/** Opens when mounted. It is not modal, so the photo above it can still be swiped. */
export function InfoSheet({ ref, photo, height, sheetIndex, onClose }: InfoSheetProps) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const snapPoints = useMemo(() => [height, '100%'], [height]);
  // A rotation can replace the open sheet with the docked panel.
  useEffect(() => () => sheetIndex.set(CLOSED_SHEET_INDEX), [sheetIndex]);

  return (
    <BottomSheet
      ref={ref}
      snapPoints={snapPoints}
      topInset={insets.top + TOP_BAR_HEIGHT}
      enableDynamicSizing={false}
      enablePanDownToClose
      animatedIndex={sheetIndex}
      onClose={onClose}
      {...UNGROUPED_ACCESSIBILITY_PROPS}
      style={{ marginHorizontal: Math.max(0, (width - MAX_FORM_WIDTH) / 2) }}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView>
        <View style={{ paddingBottom: insets.bottom + PAGE_PADDING }}>
          <PhotoInfo photo={photo} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

export function InfoDock({ photo, width }: { photo: Photo; width: number }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-sheet" style={{ width }}>
      <ScrollView
        contentContainerStyle={{
          paddingTop: insets.top + PAGE_PADDING,
          paddingRight: insets.right,
          paddingBottom: insets.bottom + PAGE_PADDING,
        }}
      >
        <PhotoInfo photo={photo} />
      </ScrollView>
    </View>
  );
}
