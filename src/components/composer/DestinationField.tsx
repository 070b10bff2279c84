import { useState } from 'react';
import { View } from 'react-native';

import { useAllAlbums } from '../../hooks/library/useCompleteLists';
import type { Destination } from '../../services/composer/buildStagingItem';
import { MAX_TITLE_LENGTH } from '../../services/photos/metadataSchema';
import type { ReportedPrivacy } from '../../types/api';
import { getDisplayTitle } from '../../utils/titles';
import { AlbumRow } from '../metadata/AlbumRow';
import { Thumbnail } from '../photos/Thumbnail';
import { PickerList } from '../pickers/PickerList';
import { Banner } from '../ui/Banner';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const KINDS = {
  album: {
    title: 'Album',
    icon: 'albums-outline',
    filterLabel: 'Find or create an album',
    emptyMessage: 'Type a name to create an album.',
  },
  directory: {
    title: 'Folder',
    icon: 'folder-outline',
    filterLabel: 'Find or create a folder',
    emptyMessage: 'Type a name to create a folder.',
  },
} as const;

const OPEN_ALBUM_VIEWERS: Partial<Record<ReportedPrivacy, string>> = {
  public: 'everyone',
  unlisted: 'anyone with its link',
};

type DestinationFieldProps = {
  accountId: string;
  kind: keyof typeof KINDS;
  value: Destination;
  onChange: (destination: Destination) => void;
};

function describeDestination(destination: Destination): string {
  if (destination.kind === 'existing') return getDisplayTitle(destination.album);
  return destination.kind === 'new' ? `${destination.title} (new)` : 'Default';
}

/** Chooses or names the one album or directory that a batch goes to. */
export function DestinationField(props: DestinationFieldProps) {
  const { kind, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const { title, icon } = KINDS[kind];
  const privacy = value.kind === 'existing' ? value.album.privacy : null;
  const viewers = privacy && OPEN_ALBUM_VIEWERS[privacy];

  function chooseDestination(destination: Destination): void {
    onChange(destination);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={describeDestination(value)}
        onPress={() => setIsOpen(true)}
        hasDivider
      />
      {viewers && (
        <Banner
          icon="eye-outline"
          message={`This ${title.toLowerCase()} is ${privacy}, so ${viewers} can see what you add to it.`}
          className="mt-2.5"
        />
      )}
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} hasList>
        <DestinationList {...props} onChange={chooseDestination} />
      </Sheet>
    </>
  );
}

function DestinationList({ accountId, kind, value, onChange }: DestinationFieldProps) {
  const list = useAllAlbums(accountId);
  const { icon, filterLabel, emptyMessage } = KINDS[kind];

  const isTitleAvailable = (title: string) =>
    title.length <= MAX_TITLE_LENGTH &&
    !list.items.some((album) => album.title.toLowerCase() === title.toLowerCase());

  const renderHeader = (filterText: string) => (
    <View>
      {filterText === '' && (
        <ListRow
          role="radio"
          leading={<IconTile icon={icon} />}
          title="Default"
          isChecked={value.kind === 'default'}
          onPress={() => onChange({ kind: 'default' })}
        />
      )}
      {filterText !== '' && isTitleAvailable(filterText) && (
        <ListRow
          leading={<IconTile icon="add" />}
          title={`Create “${filterText}”`}
          trailing={null}
          onPress={() => onChange({ kind: 'new', title: filterText })}
        />
      )}
    </View>
  );

  return (
    <PickerList
      list={list}
      getName={getDisplayTitle}
      filterLabel={filterLabel}
      emptyMessage={emptyMessage}
      renderHeader={renderHeader}
      renderRow={(album) => (
        <AlbumRow
          album={album}
          role="radio"
          isChecked={value.kind === 'existing' && value.album.id === album.id}
          onPress={() => onChange({ kind: 'existing', album })}
        />
      )}
    />
  );
}

function IconTile({ icon }: { icon: IconName }) {
  return <Thumbnail url={null} accountId={null} icon={icon} className="h-12 w-12 rounded-xl" />;
}
