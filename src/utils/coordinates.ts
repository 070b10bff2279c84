import type { Coordinates } from '../types/coordinates';

export type Axis = keyof Coordinates;

export const MAX_DEGREES: Record<Axis, number> = { lat: 90, lon: 180 };
const HEMISPHERES: Record<Axis, { positive: string; negative: string }> = {
  lat: { positive: 'N', negative: 'S' },
  lon: { positive: 'E', negative: 'W' },
};
const DEGREES_PATTERN = /^([+\-−–]?)\s*(\d+[.,]?\d*|[.,]\d+)\s*°?\s*([NSEW]?)$/;

/**
 * Parses decimal degrees as people type them: "-84.51", "−84,51", "84.51° W".
 * Returns null for other text, for the other axis's hemisphere and for a value out of range.
 */
export function parseDegrees(text: string, axis: Axis): number | null {
  const match = DEGREES_PATTERN.exec(text.trim().toUpperCase());
  if (!match) return null;
  const [, sign = '', digits = '', hemisphere = ''] = match;
  const { positive, negative } = HEMISPHERES[axis];
  const hasMinus = sign !== '' && sign !== '+';
  if (hemisphere !== '' && (hasMinus || ![positive, negative].includes(hemisphere))) return null;

  const magnitude = Number(digits.replace(',', '.'));
  if (magnitude > MAX_DEGREES[axis]) return null;
  return hasMinus || hemisphere === negative ? -magnitude : magnitude;
}

/** Formats a position for display: "39.0930° N, 84.5100° W". */
export function formatCoordinates(coordinates: Coordinates): string {
  return `${formatDegrees(coordinates.lat, 'lat')}, ${formatDegrees(coordinates.lon, 'lon')}`;
}

function formatDegrees(degrees: number, axis: Axis): string {
  const { positive, negative } = HEMISPHERES[axis];
  return `${Math.abs(degrees).toFixed(4)}° ${degrees < 0 ? negative : positive}`;
}
