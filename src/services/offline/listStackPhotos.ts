import type { Account, Photo } from '../../types/api';
import { findItemAccount, toPhoto, type StackItem } from '../stack/stackItem';

/** Returns the stack's photos that a linked account or a guest can open. */
export function listStackPhotos(items: StackItem[], accounts: Account[]): Photo[] {
  return items.flatMap((item) => {
    if (item.kind !== 'photo') return [];
    const accountId = findItemAccount(item, accounts)?.id ?? null;
    const canOpen = accountId !== null || item.privacy === 'public';
    return canOpen ? [toPhoto(item, { accountId, thumbUrl: item.thumbUrl })] : [];
  });
}
