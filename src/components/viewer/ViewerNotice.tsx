import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { PagedList } from '../../hooks/usePagedList';
import type { ImageLoads } from '../../hooks/viewer/useImageLoads';
import { useSettledPhotoDetails } from '../../hooks/viewer/useSettledPhotoDetails';
import { useSignInPrompt, type Notice } from '../../hooks/viewer/useSignInPrompt';
import { isNotFoundError } from '../../services/api/apiError';
import type { PhotoSource } from '../../services/photos/photoSource';
import type { Photo } from '../../types/api';
import { Banner } from '../ui/Banner';

export const PHOTO_NOT_FOUND_MESSAGE = 'This photo was deleted or made private.';

type ViewerNoticeProps = {
  source: PhotoSource;
  list: PagedList<Photo>;
  photo: Photo;
  loads: ImageLoads;
};

/** Says why the current photo, or the one after it, cannot be shown in full. */
export function ViewerNotice(props: ViewerNoticeProps) {
  const notice = useNotice(props);
  useAnnouncement(notice?.message);
  if (!notice) return null;
  return (
    <View className="w-full max-w-form self-center px-4 pb-3">
      <Banner {...notice} />
    </View>
  );
}

function useNotice({ source, list, photo, loads }: ViewerNoticeProps): Notice | null {
  const isOffline = useIsOffline();
  const signInPrompt = useSignInPrompt(photo);
  const hasImageFailed = loads.failedPhotoIds.includes(photo.id);
  // A stack item or a stored page can outlive its photo; only the service knows whether it has.
  const mayBeDeleted = source.kind === 'stack' || hasImageFailed;
  const details = useSettledPhotoDetails(photo, mayBeDeleted && !isOffline && !signInPrompt);

  if (signInPrompt && !isOffline) return signInPrompt;
  if (isNotFoundError(details.error)) return { message: PHOTO_NOT_FOUND_MESSAGE };
  if (hasImageFailed) {
    const message = isOffline
      ? 'The full-size photo isn’t saved on this device.'
      : 'The full-size photo didn’t load.';
    return { message, action: { label: 'Try again', onPress: loads.retryFailures } };
  }
  if (list.nextPageError && photo === list.items.at(-1)) {
    const action = { label: 'Try again', onPress: list.loadNextPage };
    return { message: 'The next photos didn’t load.', action };
  }
  return null;
}
