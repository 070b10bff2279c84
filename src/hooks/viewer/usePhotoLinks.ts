import type { Photo } from '../../types/api';
import { useServiceInfo } from '../accounts/useServiceInfo';
import { useAppNavigation } from '../useAppNavigation';
import { useOpenUrl } from '../useOpenUrl';

/** A function is undefined when the photo's service has no such page. */
type PhotoLinks = {
  serviceName: string;
  openOwner: (() => void) | undefined;
  openWebPage: (() => void) | undefined;
  searchTag: ((tag: string) => void) | undefined;
  openAlbum: (albumId: string) => void;
  openGroup: (groupId: string) => void;
};

/** The pages that a photo leads to, each opened with the photo's account. */
export function usePhotoLinks({ accountId, service, ownerId, link }: Photo): PhotoLinks {
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const serviceInfo = useServiceInfo(service);
  const capabilities = serviceInfo?.capabilities;

  return {
    serviceName: serviceInfo?.name ?? 'the web',
    openOwner: capabilities?.publicBrowsing
      ? () => navigation.push('Person', { accountId, personId: ownerId })
      : undefined,
    openWebPage: link ? () => openUrl(link) : undefined,
    searchTag: capabilities?.search
      ? (tag) => navigation.push('TagSearch', { accountId, tag })
      : undefined,
    openAlbum: (albumId) => navigation.push('Album', { accountId, albumId }),
    openGroup: (groupId) => navigation.push('Group', { accountId, groupId }),
  };
}
