import { useLayoutEffect, useRef, type ComponentProps } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

/**
 * A FlashList cell that drops a layout event which arrives after it was recycled or unmounted.
 * FlashList's handler throws when the list has shrunk below its index in the meantime:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  function handleLayout(event: LayoutChangeEvent): void {
    if (currentHandler.current === onLayout) onLayout?.(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}
