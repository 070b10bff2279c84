import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { ServiceCatalogState } from '../../services/accounts/serviceCatalog';
import type { Service, ServiceId } from '../../types/api';

/** Returns every known service by its id, also offline. */
export function useServiceCatalog(): ServiceCatalogState['services'] {
  return useStore(useServices().serviceCatalog.store, (state) => state.services);
}

/** Returns a service's name and capabilities, or null until the server has described it once. */
export function useServiceInfo(service: ServiceId | null | undefined): Service | null {
  const services = useServiceCatalog();
  return (service && services[service]) ?? null;
}
