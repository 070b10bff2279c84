import { useDevice } from '../../context/ServicesContext';
import type { UploadJob } from '../../services/uploads/uploadJob';
import { usePhotoList } from '../photos/usePhotoList';

export function useStagedFileUri(job: UploadJob): string {
  return useDevice().fileSystem.getUri(job.localPath);
}

/**
 * Finds a finished job's thumbnail in the account's photo list, which all rows share. Requesting
 * each photo's details would spend the service's quota.
 */
export function useUploadedThumbnailUrl({ accountId, photoId }: UploadJob): string | null {
  const { items } = usePhotoList({ kind: 'photos', accountId });
  return items.find(({ id }) => id === photoId)?.thumbUrl ?? null;
}
