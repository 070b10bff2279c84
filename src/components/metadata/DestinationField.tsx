import { useState } from 'react';

import { useAllAlbums } from '../../hooks/library/useCompleteLists';
import type { AlbumReference } from '../../services/photos/metadataSchema';
import { getDisplayTitle } from '../../utils/titles';
import { PickerList } from '../pickers/PickerList';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { AlbumRow } from './AlbumRow';
import { FieldError } from './FieldError';

const KINDS = {
  album: {
    title: 'Album',
    icon: 'albums-outline',
    filterLabel: 'Find an album',
    emptyMessage: 'This account has no albums yet.',
  },
  directory: {
    title: 'Folder',
    icon: 'folder-outline',
    filterLabel: 'Find a folder',
    emptyMessage: 'This account has no folders with photos yet.',
  },
} as const;

type DestinationFieldProps = {
  accountId: string;
  kind: keyof typeof KINDS;
  value: AlbumReference | null;
  onChange: (destination: AlbumReference) => void;
  /** Shown while `value` is null. */
  placeholder?: string;
  error?: string;
};

/** Chooses the one album or directory that an upload goes to. */
export function DestinationField({
  accountId,
  kind,
  value,
  onChange,
  placeholder = 'Choose',
  error,
}: DestinationFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, icon } = KINDS[kind];

  function chooseDestination(destination: AlbumReference): void {
    onChange(destination);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={value ? getDisplayTitle(value) : placeholder}
        onPress={() => setIsOpen(true)}
        hasDivider
      />
      <FieldError message={error} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} hasList>
        <DestinationList
          accountId={accountId}
          kind={kind}
          value={value}
          onChange={chooseDestination}
        />
      </Sheet>
    </>
  );
}

function DestinationList({ accountId, kind, value, onChange }: DestinationFieldProps) {
  const list = useAllAlbums(accountId);
  return (
    <PickerList
      list={list}
      getName={getDisplayTitle}
      filterLabel={KINDS[kind].filterLabel}
      emptyMessage={KINDS[kind].emptyMessage}
      renderRow={(album) => (
        <AlbumRow
          album={album}
          role="radio"
          isChecked={album.id === value?.id}
          onPress={() => onChange({ id: album.id, title: album.title })}
        />
      )}
    />
  );
}
