import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../context/ServicesContext';
import type { Coordinates } from '../types/coordinates';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';

const POSITION_TIMEOUT_MS = 15_000;

type NearMe = {
  status: 'idle' | 'locating' | 'denied' | 'failed';
  locate: () => void;
  openSettings: () => void;
};

export function useNearMe(onPosition: (position: Coordinates) => void): NearMe {
  const { location, links } = useDevice();
  const [isDenied, setIsDenied] = useState(false);

  // The user may change the permission in the system settings while the app is in the background.
  useEffect(() => {
    const readPermission = async () => setIsDenied((await location.getPermission()) === 'denied');
    void readPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [location]);

  const request = useMutation({
    mutationFn: async () => {
      if (!(await location.requestPermission())) return null;
      return rejectAfterTimeout(location.getCurrentPosition(), POSITION_TIMEOUT_MS);
    },
    onSuccess: (position) => (position ? onPosition(position) : setIsDenied(true)),
  });

  const getStatus = (): NearMe['status'] => {
    if (isDenied) return 'denied';
    if (request.isPending) return 'locating';
    return request.isError ? 'failed' : 'idle';
  };
  return {
    status: getStatus(),
    locate: () => request.mutate(),
    openSettings: () => void links.openSettings(),
  };
}
