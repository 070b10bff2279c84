import type { Album } from '../../types/api';
import { useAppNavigation } from '../useAppNavigation';

/** Returns the function that opens a saved album, or the stack for null. */
export function useOpenSavedAlbum(): (album: Album | null) => void {
  const navigation = useAppNavigation();
  return (album) =>
    album
      ? navigation.push('Album', { accountId: album.accountId, albumId: album.id })
      : navigation.navigate('Tabs', { screen: 'StackTab' });
}
