import type { ImageRef } from 'expo-image';
import { useEffect, useState } from 'react';

import { useDevice } from '../../context/ServicesContext';

/** Shows `image` on an external display, and returns whether one is connected and showing it. */
export function useExternalDisplay(image: ImageRef | undefined): boolean {
  const { externalDisplay } = useDevice();
  // Each report is a new object, so a display that replaces another is sent the image too.
  const [connection, setConnection] = useState({ isConnected: false });

  useEffect(
    () => externalDisplay.startSession((isConnected) => setConnection({ isConnected })),
    [externalDisplay],
  );

  useEffect(() => {
    if (!connection.isConnected || !image) return;
    externalDisplay.showImage(image).catch(() => setConnection({ isConnected: false }));
  }, [externalDisplay, connection, image]);

  return connection.isConnected;
}
