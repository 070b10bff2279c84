import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { Account } from '../../types/api';
import { useAccount } from './useAccount';

/** Returns null when no account is linked. */
export function useActiveAccount(): Account | null {
  return useAccount(useStore(useServices().accountStore.store, (state) => state.activeAccountId));
}

export function useSetActiveAccount(): (accountId: string) => Promise<void> {
  return useServices().accountStore.setActiveAccount;
}
