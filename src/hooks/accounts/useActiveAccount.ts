import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { Account } from '../../types/api';
import { useAccount } from './useAccount';

/** Returns null when no account is linked. */
export function useActiveAccount(): Account | null {
  return useAccount(useStore(useServices().accountStore.store, (state) => state.activeAccountId));
}

/** The switch is immediate. If it cannot be stored, it lasts until the next launch. */
export function useSetActiveAccount(): (accountId: string) => void {
  const { accountStore } = useServices();
  return (accountId) => void accountStore.setActiveAccount(accountId).catch(console.warn);
}
