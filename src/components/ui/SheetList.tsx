import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';

import { ListCell } from '../lists/ListCell';

/** A virtualised list for a `Sheet` with `hasList`. */
export function SheetList<Item>(props: FlashListProps<Item>) {
  const ScrollComponent = useBottomSheetScrollableCreator();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      CellRendererComponent={ListCell}
      renderScrollComponent={ScrollComponent}
      {...props}
    />
  );
}
