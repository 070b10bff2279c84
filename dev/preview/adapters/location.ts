import type { LocationAdapter } from '../../../src/device/location';

const MAX_POSITION_AGE_MS = 60_000;

function getBrowserPosition(): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { maximumAge: MAX_POSITION_AGE_MS }),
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
