import type { ComponentType } from 'react';

import type { Coordinates } from '../types/coordinates';

export type MapViewProps = {
  pin: Coordinates | null;
  /** Draws a circle around the pin. */
  radiusKm?: number;
  /** Makes the map interactive: a tap or a drag moves the pin. */
  onPinChange?: (pin: Coordinates) => void;
};

export type MapAdapter = {
  /** Fills its parent. Null on a device that cannot draw a map: Android without a map key. */
  MapView: ComponentType<MapViewProps> | null;
};
