import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { GUEST_ID } from '../../services/accounts/recentSearches';

type AccountSearches = {
  /** Newest first. */
  searches: string[];
  addSearch: (text: string) => Promise<void>;
  clearSearches: () => Promise<void>;
};

export function useRecentSearches(accountId: string | null): AccountSearches {
  const { recentSearches } = useServices();
  const ownerId = accountId ?? GUEST_ID;
  const searches = useStore(recentSearches.store, (state) => state.searches[ownerId]);
  return {
    searches: searches ?? [],
    addSearch: (text) => recentSearches.addSearch(ownerId, text),
    clearSearches: () => recentSearches.clearSearches(ownerId),
  };
}
