import { useMemo, useState } from 'react';

import type { RemotePhotoSource, SearchCriteria } from '../../services/photos/photoSource';
import { normalizeSearchText } from '../../utils/typedText';
import { useRecentSearches } from '../accounts/useRecentSearches';

const EMPTY_CRITERIA: SearchCriteria = { text: '', area: null, owner: 'anyone' };

type PhotoSearch = {
  typedText: string;
  setTypedText: (text: string) => void;
  criteria: SearchCriteria;
  /** Null until a criterion is set. */
  source: RemotePhotoSource | null;
  /** Searches with `changes` and the typed text. */
  submitSearch: (changes: Partial<SearchCriteria>) => void;
  clearSearch: () => void;
};

export function usePhotoSearch(accountId: string | null): PhotoSearch {
  const { addSearch } = useRecentSearches(accountId);
  const [typedText, setTypedText] = useState('');
  const [chosenCriteria, setCriteria] = useState(EMPTY_CRITERIA);
  // After a sign-in expires the search continues as a guest's, which has no owner filter.
  const criteria = useMemo(
    () => (accountId ? chosenCriteria : { ...chosenCriteria, owner: EMPTY_CRITERIA.owner }),
    [accountId, chosenCriteria],
  );

  const source = useMemo<RemotePhotoSource | null>(() => {
    const { text, area, owner } = criteria;
    const hasCriteria = text !== '' || area !== null || owner !== 'anyone';
    return hasCriteria ? { kind: 'search', accountId, criteria } : null;
  }, [accountId, criteria]);

  function submitSearch(changes: Partial<SearchCriteria>): void {
    const text = normalizeSearchText(changes.text ?? typedText);
    setTypedText(text);
    setCriteria({ ...criteria, ...changes, text });
    addSearch(text);
  }

  const clearSearch = (): void => submitSearch(EMPTY_CRITERIA);
  return { typedText, setTypedText, criteria, source, submitSearch, clearSearch };
}
