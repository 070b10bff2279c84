import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useAccounts } from '../../hooks/accounts/useAccounts';
import { useActiveAccount } from '../../hooks/accounts/useActiveAccount';
import { useServiceCatalog } from '../../hooks/accounts/useServiceInfo';
import { useStackPhotoCount } from '../../hooks/offline/useAlbumEstimate';
import type { Album } from '../../types/api';
import { formatCount } from '../../utils/formatNumber';
import { joinSummary } from '../../utils/summaries';
import { Thumbnail } from '../photos/Thumbnail';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { AlbumPickerList } from './AlbumPickerList';

type AlbumPickerSheetProps = {
  isOpen: boolean;
  /** Receives null for the stack's photos. */
  onSelect: (album: Album | null) => void;
  onClose: () => void;
};

export function AlbumPickerSheet({ isOpen, onSelect, onClose }: AlbumPickerSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Save album for offline" hasList>
      <AlbumPicker onSelect={onSelect} />
    </Sheet>
  );
}

function AlbumPicker({ onSelect }: Pick<AlbumPickerSheetProps, 'onSelect'>) {
  const services = useServiceCatalog();
  const accounts = useAccounts().filter(({ service }) =>
    services[service]?.capabilities.tabs.includes('albums'),
  );
  const [selectedId, setSelectedId] = useState(useActiveAccount()?.id);
  const account = accounts.find(({ id }) => id === selectedId) ?? accounts[0];
  const stackPhotoCount = useStackPhotoCount();

  const stackRow = stackPhotoCount > 0 && (
    <ListRow
      leading={
        <Thumbnail
          url={null}
          accountId={null}
          icon="layers-outline"
          className="h-12 w-12 rounded-xl"
        />
      }
      title="Stack"
      subtitle={formatCount(stackPhotoCount, 'photo')}
      hasDivider
      onPress={() => onSelect(null)}
    />
  );

  if (!account) {
    return (
      <>
        {stackRow}
        <EmptyState
          icon="albums-outline"
          title="No albums of your own"
          message="Add an account to choose from its albums, or open any public album and save it there."
        />
      </>
    );
  }

  return (
    <>
      {accounts.length > 1 && (
        <View role="radiogroup" aria-label="Account">
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-2"
          >
            {accounts.map(({ id, displayName, service }) => (
              <Chip
                key={id}
                role="radio"
                label={joinSummary([displayName, services[service]?.name])}
                isSelected={id === account.id}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </ScrollView>
        </View>
      )}
      <AlbumPickerList
        key={account.id}
        accountId={account.id}
        header={stackRow}
        onSelect={onSelect}
      />
    </>
  );
}
