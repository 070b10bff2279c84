import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../../device/keyValueStore';
import type { Service, ServiceId } from '../../types/api';
import { createRecordStore } from '../storage/recordStore';
import { serviceSchema } from './schemas';

export type ServiceCatalogState = { services: Partial<Record<ServiceId, Service>> };

export type ServiceCatalog = {
  store: StoreApi<ServiceCatalogState>;
  load(): Promise<void>;
  /** Keeps the entries that `services` omits: a linked account can outlive its service's offer. */
  saveServices(services: Service[]): Promise<void>;
};

/** The last known name and capabilities of each service, so that screens have them offline. */
export function createServiceCatalog({
  keyValueStore,
}: {
  keyValueStore: KeyValueStore;
}): ServiceCatalog {
  const store = createStore<ServiceCatalogState>(() => ({ services: {} }));
  const recordStore = createRecordStore({
    keyValueStore,
    name: 'services',
    schema: z.object({ id: z.string(), service: serviceSchema }),
  });

  function publishServices(services: Service[]): void {
    const entries = Object.fromEntries(services.map((service) => [service.service, service]));
    store.setState((state) => ({ services: { ...state.services, ...entries } }));
  }

  return {
    store,
    async load() {
      publishServices((await recordStore.loadAll()).map((record) => record.service));
    },
    async saveServices(services) {
      publishServices(services);
      await recordStore.putMany(services.map((service) => ({ id: service.service, service })));
    },
  };
}
