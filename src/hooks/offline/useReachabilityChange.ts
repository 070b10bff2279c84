import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../context/ServicesContext';

/** Calls `onChange` whenever the app goes offline or comes back online. */
export function useReachabilityChange(onChange: () => void): void {
  const { store } = useServices().reachability;
  const handleChange = useEffectEvent(onChange);
  useEffect(() => store.subscribe(() => handleChange()), [store]);
}
