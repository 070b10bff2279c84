import type { Album } from '../../types/api';
import { formatCount } from '../../utils/formatNumber';
import { joinSummary } from '../../utils/summaries';
import { getDisplayTitle } from '../../utils/titles';
import { Thumbnail } from '../photos/Thumbnail';
import { ListRow } from '../ui/ListRow';

type AlbumRowProps = {
  album: Album;
  /** Follows the photo count. */
  note?: string;
  role?: 'checkbox' | 'radio';
  isChecked?: boolean;
  onPress: () => void;
};

export function AlbumRow({ album, note, ...props }: AlbumRowProps) {
  return (
    <ListRow
      leading={
        <Thumbnail
          url={album.coverUrl}
          accountId={album.accountId}
          itemId={album.id}
          icon="albums-outline"
          className="h-12 w-12 rounded-xl"
        />
      }
      title={getDisplayTitle(album)}
      subtitle={joinSummary([album.count !== null && formatCount(album.count, 'photo'), note])}
      {...props}
    />
  );
}
