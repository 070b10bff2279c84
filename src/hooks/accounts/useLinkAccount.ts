import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { LinkResult } from '../../services/accounts/accountService';
import { getErrorMessage } from '../../services/api/apiError';
import { queryKeys } from '../../services/api/queryKeys';
import type { Account, ServiceId } from '../../types/api';
import { useToast } from '../useToast';
import { useRemoveSupersededAccounts } from './useRemoveSupersededAccounts';

const LINK_FILTER = { mutationKey: ['linkAccount'], status: 'pending' } as const;

type LinkRequest = { service: ServiceId; accountIdToRepair?: string };

type AccountLinker = {
  /** Signs in and reports the outcome in a toast. Resolves to null when nothing was linked. */
  linkAccount: (service: ServiceId, accountIdToRepair?: string) => Promise<Account | null>;
  /** The service whose sign-in is in progress anywhere in the app. One runs at a time. */
  linkingService: ServiceId | null;
};

export function useLinkAccount(): AccountLinker {
  const { accountService } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const removeSupersededAccounts = useRemoveSupersededAccounts();
  const [linkingService = null] = useMutationState({
    filters: LINK_FILTER,
    select: (mutation) => (mutation.state.variables as LinkRequest).service,
  });
  const { mutateAsync } = useMutation({
    mutationKey: LINK_FILTER.mutationKey,
    mutationFn: ({ service, accountIdToRepair }: LinkRequest) =>
      accountService.linkAccount(service, accountIdToRepair),
  });

  async function linkAccount(
    service: ServiceId,
    accountIdToRepair?: string,
  ): Promise<Account | null> {
    if (queryClient.isMutating(LINK_FILTER) > 0) return null;
    try {
      const result = await mutateAsync({ service, accountIdToRepair });
      showToast(describeResult(result));
      if (!('account' in result)) return null;
      void queryClient.invalidateQueries({ queryKey: queryKeys.account(result.account.id) });
      await removeSupersededAccounts(result.account);
      return result.account;
    } catch (error) {
      showToast(getErrorMessage(error));
      return null;
    }
  }

  return { linkAccount, linkingService };
}

function describeResult(result: LinkResult): string {
  switch (result.outcome) {
    case 'added':
      return `${result.account.displayName} added`;
    case 'repaired':
      return `Signed in to ${result.account.displayName} again`;
    case 'alreadyLinked':
      return 'Already linked';
    case 'cancelled':
      return 'Sign-in cancelled';
    case 'failed':
      return result.message ?? 'The sign-in didn’t work. Try again.';
  }
}
