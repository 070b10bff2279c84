import { externalDisplayModule } from '../../../modules/external-display';
import type { ExternalDisplayAdapter } from '../externalDisplay';

/** Without the native module no display is ever reported, and the system mirrors the device. */
export const nativeExternalDisplay: ExternalDisplayAdapter = {
  startSession(onConnectionChange) {
    const subscription = externalDisplayModule?.addListener('onConnectionChange', (event) =>
      onConnectionChange(event.isConnected),
    );
    void externalDisplayModule?.startSession();
    return () => {
      subscription?.remove();
      void externalDisplayModule?.stopSession();
    };
  },
  async showImage(image) {
    await externalDisplayModule?.showImage(image);
  },
};
