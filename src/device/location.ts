import type { Coordinates } from '../types/coordinates';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export type LocationAdapter = {
  /** Reads the permission without prompting. `denied` means that the system will not ask again. */
  getPermission: () => Promise<LocationPermission>;
  /** Prompts if needed, and resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Rejects when location services are off or no position is available. */
  getCurrentPosition: () => Promise<Coordinates>;
};
