import { useEffect, useState } from 'react';

import type { Services } from '../services/createServices';

type Lifecycle = { status: 'loading' | 'ready' | 'failed'; retry: () => void };

/** Loads `services` from the device, then runs their background work while mounted. */
export function useServicesLifecycle(services: Services): Lifecycle {
  const [status, setStatus] = useState<Lifecycle['status']>('loading');

  useEffect(() => {
    if (status === 'ready') return services.start();
    if (status === 'failed') return;
    services.load().then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [services, status]);

  return { status, retry: () => setStatus('loading') };
}
