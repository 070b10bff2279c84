import type { LocationAdapter } from '../../src/device/location';

export const FAKE_POSITION = { lat: 39.093, lon: -84.51 };

export function createFakeLocation() {
  return {
    getPermission: jest.fn<ReturnType<LocationAdapter['getPermission']>, []>(async () => 'granted'),
    requestPermission: jest.fn(async () => true),
    getCurrentPosition: jest.fn(async () => FAKE_POSITION),
  } satisfies LocationAdapter;
}
