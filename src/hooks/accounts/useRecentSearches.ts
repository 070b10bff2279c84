import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { GUEST_ID } from '../../services/accounts/recentSearches';

type AccountSearches = {
  /** Newest first. */
  searches: string[];
  addSearch: (text: string) => void;
  clearSearches: () => void;
};

/** A change that cannot be stored lasts until the next launch. */
export function useRecentSearches(accountId: string | null): AccountSearches {
  const { recentSearches } = useServices();
  const ownerId = accountId ?? GUEST_ID;
  const searches = useStore(recentSearches.store, (state) => state.searches[ownerId]);
  return {
    searches: searches ?? [],
    addSearch: (text) => void recentSearches.addSearch(ownerId, text).catch(console.warn),
    clearSearches: () => void recentSearches.clearSearches(ownerId).catch(console.warn),
  };
}
