import type { CacheEntry } from '../../services/offline/cacheEntry';
import { Thumbnail } from '../photos/Thumbnail';

/** Any saved thumbnail covers this size. */
const PIXEL_SIZE = { width: 0, height: 0 };

type SavedThumbnailProps = { entry: CacheEntry | undefined; className?: string };

/** A photo from the disk, or an album icon while there is none. */
export function SavedThumbnail({ entry, className }: SavedThumbnailProps) {
  return (
    <Thumbnail
      url={null}
      accountId={entry?.accountId ?? null}
      itemId={entry?.photoId}
      pixelSize={PIXEL_SIZE}
      icon="albums-outline"
      className={className}
    />
  );
}
