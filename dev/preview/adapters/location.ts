import type { LocationAdapter } from '../../../src/device/location';

function getBrowserPosition(): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject),
  );
}

export const previewLocation: LocationAdapter = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  // A browser prompts on the first request for a position.
  requestPermission: () =>
    getBrowserPosition().then(
      () => true,
      (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED,
    ),
  async getCurrentPosition() {
    const { coords } = await getBrowserPosition();
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
