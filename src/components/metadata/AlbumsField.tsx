import { useState } from 'react';
import { useController } from 'react-hook-form';

import type { MetadataControl } from '../../hooks/metadata/useMetadataForm';
import { getDisplayTitle } from '../../utils/titles';
import { summarizeNames } from '../../utils/selection';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { AlbumPicker } from './AlbumPicker';
import { FieldError } from '../ui/FieldError';

export function AlbumsField({
  control,
  accountId,
}: {
  control: MetadataControl;
  accountId: string;
}) {
  const { field: albums, fieldState } = useController({ control, name: 'albums' });
  const { field: newTitles } = useController({ control, name: 'newAlbumTitles' });
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const summary = summarizeNames([...albums.value.map(getDisplayTitle), ...newTitles.value]);

  return (
    <>
      <ListRow
        icon="albums-outline"
        title="Albums"
        value={summary}
        onPress={() => setIsOpen(true)}
        hasDivider
      />
      <FieldError message={fieldState.error?.message} />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title="Albums"
        headerRight={<Button label="Done" variant="plain" onPress={closeSheet} className="-mr-4" />}
        hasList
      >
        <AlbumPicker
          accountId={accountId}
          albums={albums.value}
          onAlbumsChange={albums.onChange}
          newTitles={newTitles.value}
          onNewTitlesChange={newTitles.onChange}
        />
      </Sheet>
    </>
  );
}
