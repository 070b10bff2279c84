import type { ImageRef } from 'expo-image';

import type { ExternalDisplayAdapter } from '../../src/device/externalDisplay';

export function createFakeExternalDisplay() {
  let isConnected = false;
  let listener: ((isConnected: boolean) => void) | null = null;

  const adapter = {
    startSession(onConnectionChange) {
      listener = onConnectionChange;
      listener(isConnected);
      return () => {
        listener = null;
      };
    },
    showImage: jest.fn<Promise<void>, [image: ImageRef]>(async () => undefined),
  } satisfies ExternalDisplayAdapter;

  return {
    ...adapter,
    hasSession: (): boolean => listener !== null,
    setConnected(value: boolean): void {
      isConnected = value;
      listener?.(value);
    },
  };
}
