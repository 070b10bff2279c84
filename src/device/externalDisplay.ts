import type { ImageRef } from 'expo-image';

/** A TV or monitor. It mirrors the device except between `showImage` and the end of the session. */
export type ExternalDisplayAdapter = {
  /**
   * Reports whether a display is connected, now and on every change. Returns the function that
   * ends the session. At most one session runs at a time.
   */
  startSession: (onConnectionChange: (isConnected: boolean) => void) => () => void;
  /** Cross-fades the connected display to `image`, fitted on black. */
  showImage: (image: ImageRef) => Promise<void>;
};
