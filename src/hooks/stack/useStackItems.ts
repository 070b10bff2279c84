import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { findItemAccount, toPhoto, type StackItem } from '../../services/stack/stackItem';
import type { Photo } from '../../types/api';
import { useAccounts } from '../accounts/useAccounts';
import { useServiceCatalog } from '../accounts/useServiceInfo';

const NO_ITEMS: StackItem[] = [];

export type StackItemAccess = {
  /** The account to open it with. The id of a removed account when `needsSignIn`. */
  accountId: string | null;
  needsSignIn: boolean;
  /** The saved thumbnail, or the remote one until it is saved. */
  thumbUrl: string | null;
};

/** Photos, then albums, each in the user's order. */
export function useStackItems(): StackItem[] {
  return useStore(useServices().stack.store, (state) => state.items);
}

export function useIsInStack(id: string): boolean {
  return useStore(useServices().stack.store, (state) => state.itemsById.has(id));
}

export function useGetStackItemAccess(): (item: StackItem) => StackItemAccess {
  const { fileSystem } = useServices().device;
  const accounts = useAccounts();
  const services = useServiceCatalog();

  return useCallback(
    (item) => {
      const thumbUrl = item.thumbnailPath ? fileSystem.getUri(item.thumbnailPath) : item.thumbUrl;
      const account = findItemAccount(item, accounts);
      if (account) {
        return { accountId: account.id, needsSignIn: account.status !== 'active', thumbUrl };
      }
      const mayBePublic = item.privacy === 'public' || item.privacy === null;
      const opensForGuests = mayBePublic && services[item.service]?.capabilities.publicBrowsing;
      if (!item.account || opensForGuests) return { accountId: null, needsSignIn: false, thumbUrl };
      return { accountId: item.account.id, needsSignIn: true, thumbUrl };
    },
    [accounts, fileSystem, services],
  );
}

/** With `isEnabled` false it returns no photos, and a stack change causes no render. */
export function useStackPhotos(isEnabled: boolean): Photo[] {
  const getAccess = useGetStackItemAccess();
  const items = useStore(useServices().stack.store, (state) =>
    isEnabled ? state.items : NO_ITEMS,
  );
  return useMemo(
    () =>
      items.filter((item) => item.kind === 'photo').map((item) => toPhoto(item, getAccess(item))),
    [items, getAccess],
  );
}
