import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetModalProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FORM_WIDTH, PAGE_PADDING } from '../../config/theme';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useSheetRegistration } from './SheetHost';
import { Text } from './Text';

const LIST_SNAP_POINTS = ['92%'];
const BACKDROP_ACTIONS = [{ name: 'activate' }];

/** The library's defaults would group a sheet or a backdrop into one element for screen readers. */
export const UNGROUPED_ACCESSIBILITY_PROPS = {
  accessible: false,
  accessibilityRole: 'none',
  accessibilityLabel: null,
} as const;

type SheetProps = {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
  title: string;
  headerRight?: ReactNode;
  /** Makes the sheet tall and leaves scrolling to a list in `children`, such as `SheetList`. */
  hasList?: boolean;
  /** False when `children` handle drags themselves, as a map or a slider does. */
  isContentDraggable?: boolean;
  children: ReactNode;
};

/**
 * A modal bottom sheet that fits its content. `children` render in a portal at the screen's root,
 * so they cannot read a context that the screen provides, such as a form's.
 */
export function Sheet({
  isOpen,
  onClose,
  title,
  headerRight,
  hasList = false,
  isContentDraggable = true,
  children,
}: SheetProps) {
  const modalProps = useModalProps(isOpen, onClose);
  const insets = useSafeAreaInsets();
  const paddingBottom = useKeyboardHeight() + insets.bottom;
  const { isCovered } = useSheetRegistration(isOpen);
  useAnnouncement(isOpen ? title : undefined);

  const dialogProps = {
    role: 'dialog',
    'aria-label': title,
    'aria-hidden': isCovered,
    onAccessibilityEscape: onClose,
  } as const;
  const header = (
    <View className="min-h-11 flex-row items-center justify-between gap-3 pb-1">
      <Text role="heading" variant="section" numberOfLines={3} className="shrink">
        {title}
      </Text>
      {headerRight}
    </View>
  );

  return (
    <BottomSheetModal
      {...modalProps}
      backdropComponent={isCovered ? Backdrop : BackdropWithCloseButton}
      enableContentPanningGesture={isContentDraggable}
      enableDynamicSizing={!hasList}
      snapPoints={hasList ? LIST_SNAP_POINTS : undefined}
      topInset={insets.top + PAGE_PADDING}
    >
      {hasList ? (
        <View {...dialogProps} className="flex-1 px-4" style={{ paddingBottom }}>
          {header}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            {...dialogProps}
            className="px-4"
            style={{ paddingBottom: paddingBottom + PAGE_PADDING }}
          >
            {header}
            {children}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

/** Drives the library's imperative modal from `isOpen`. */
function useModalProps(isOpen: boolean, onClose: () => void) {
  const ref = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const { width } = useWindowDimensions();
  useAndroidBackButton(isOpen, onClose);

  useEffect(() => {
    if (isOpen === isPresented.current) return;
    isPresented.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) ref.current?.present();
    else ref.current?.dismiss();
  }, [isOpen]);

  const props: Omit<BottomSheetModalProps, 'children'> = {
    onDismiss: () => {
      const wasDismissedByUser = isPresented.current;
      isPresented.current = false;
      if (wasDismissedByUser) onClose();
    },
    ...UNGROUPED_ACCESSIBILITY_PROPS,
    stackBehavior: 'push',
    style: { marginHorizontal: Math.max(0, (width - MAX_FORM_WIDTH) / 2) },
    backgroundComponent: SheetBackground,
    handleComponent: SheetHandle,
  };
  return { ...props, ref };
}

function Backdrop(props: BottomSheetBackdropProps & { children?: ReactNode }) {
  return (
    <BottomSheetBackdrop
      {...props}
      {...UNGROUPED_ACCESSIBILITY_PROPS}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

/** Without an `activate` action a screen reader taps the centre, which a tall sheet covers. */
function BackdropWithCloseButton(props: BottomSheetBackdropProps) {
  const { close } = useBottomSheet();
  return (
    <Backdrop {...props}>
      <View
        accessible
        role="button"
        aria-label="Close sheet"
        accessibilityActions={BACKDROP_ACTIONS}
        onAccessibilityAction={() => close()}
        className="flex-1"
      />
    </Backdrop>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="pointer-events-none rounded-t-3xl bg-sheet" />;
}

export function SheetHandle() {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-9 rounded-full bg-secondary/30" />
    </View>
  );
}
