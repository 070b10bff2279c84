import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

/** Returns a view's width, the window's until it is measured, and the view's `onLayout`. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    // A screen that another one covers can report no width; its layout must survive that.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  };
  return [width, onLayout];
}
