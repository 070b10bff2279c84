import type { ExternalDisplayAdapter } from '../../../src/device/externalDisplay';

/** The other end is public/display.html: while that page is open, a display is connected. */
const channel = new BroadcastChannel('external-display');

export const previewExternalDisplay: ExternalDisplayAdapter = {
  startSession(onConnectionChange) {
    channel.onmessage = (event: MessageEvent<{ isConnected: boolean }>) =>
      onConnectionChange(event.data.isConnected);
    channel.postMessage({ type: 'start' });
    return () => {
      channel.onmessage = null;
      channel.postMessage({ type: 'stop' });
    };
  },
  async showImage(image) {
    // In a browser, expo-image's ImageRef wraps an object URL.
    if (!('uri' in image)) throw new Error('image has no uri property');
    channel.postMessage({ type: 'image', uri: image.uri });
  },
};
