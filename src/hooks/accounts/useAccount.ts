import type { Account } from '../../types/api';
import { useAccounts } from './useAccounts';

/** Returns null for a guest and for an account that has been removed. */
export function useAccount(accountId: string | null): Account | null {
  return useAccounts().find((account) => account.id === accountId) ?? null;
}
