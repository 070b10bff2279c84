import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../services/api/queryKeys';
import type { Service } from '../../types/api';

/** The services that the server is configured to link. */
export function useOfferedServices(): UseQueryResult<Service[]> {
  const { accountService } = useServices();
  return useQuery({
    queryKey: [...queryKeys.account(null), 'services'],
    queryFn: () => accountService.refreshServices(),
  });
}
