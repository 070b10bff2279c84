import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { Account } from '../../types/api';

/** Returns the linked accounts, oldest first. */
export function useAccounts(): Account[] {
  return useStore(useServices().accountStore.store, (state) => state.accounts);
}
