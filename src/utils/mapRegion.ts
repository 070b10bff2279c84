import type { Coordinates } from '../types/coordinates';

export const KM_PER_DEGREE_LATITUDE = 111.2;
const PIN_SPAN_KM = 2;
const SPAN_PER_RADIUS = 2.7;

export type MapRegion = {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
};

const WORLD_REGION = { latitude: 30, longitude: 0, latitudeDelta: 100, longitudeDelta: 100 };

/** Returns the region that shows `pin` and its circle, or the world when there is no pin. */
export function getRegion(pin: Coordinates | null, radiusKm?: number): MapRegion {
  if (!pin) return WORLD_REGION;
  const spanKm = radiusKm === undefined ? PIN_SPAN_KM : radiusKm * SPAN_PER_RADIUS;
  const delta = spanKm / KM_PER_DEGREE_LATITUDE;
  return { latitude: pin.lat, longitude: pin.lon, latitudeDelta: delta, longitudeDelta: delta };
}
