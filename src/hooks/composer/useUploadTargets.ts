import type { UploadCapability } from '../../services/composer/draftPhoto';
import type { Account } from '../../types/api';
import { useAccounts } from '../accounts/useAccounts';
import { useServiceCatalog } from '../accounts/useServiceInfo';

export type UploadTarget = { account: Account; serviceName: string; capability: UploadCapability };

/** Lists the linked accounts whose service takes uploads. */
export function useUploadTargets(): UploadTarget[] {
  const services = useServiceCatalog();
  return useAccounts().flatMap((account) => {
    const service = services[account.service];
    const capability = service?.capabilities.upload;
    return capability ? [{ account, serviceName: service.name, capability }] : [];
  });
}
