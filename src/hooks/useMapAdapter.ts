import { useDevice } from '../context/ServicesContext';
import type { MapAdapter } from '../device/map';

export function useMapAdapter(): MapAdapter {
  return useDevice().map;
}
