import { Pressable, View } from 'react-native';

import type { BrowsableLibrary, LibraryAsset, PickedFile } from '../../device/photoSources';
import { useLibrarySelection } from '../../hooks/composer/useLibrarySelection';
import { useLayout } from '../../hooks/useLayout';
import { formatCount } from '../../utils/formatNumber';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { SheetList } from '../ui/SheetList';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { LocalThumbnail } from '../uploads/LocalThumbnail';

type LibraryGridProps = {
  library: BrowsableLibrary;
  isLimited: boolean;
  onPicked: (files: PickedFile[]) => void;
};

export function LibraryGrid({ library, isLimited, onPicked }: LibraryGridProps) {
  const selection = useLibrarySelection(library, onPicked);
  const columnCount = useLayout() === 'compact' ? 3 : 5;
  const { assets, status, selectedAssets } = selection;

  return (
    <View className="flex-1 gap-2 pb-3">
      {isLimited && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message="Lightstack sees only the photos you allowed."
          action={{ label: 'Change', onPress: selection.changeAccess }}
        />
      )}
      <View className="flex-1 justify-center">
        {status === 'pending' && <Spinner />}
        {status === 'error' && assets.length === 0 && (
          <ErrorState message="Your library couldn’t be read." onRetry={selection.reload} />
        )}
        {status === 'success' && assets.length === 0 && (
          <EmptyState
            icon="images-outline"
            title="No photos"
            message="Photos on this device appear here."
          />
        )}
        {assets.length > 0 && (
          <SheetList
            data={assets}
            numColumns={columnCount}
            keyExtractor={(asset) => asset.id}
            onEndReached={selection.loadNextPage}
            renderItem={({ item }) => (
              <LibraryTile
                asset={item}
                selectionIndex={selection.getSelectionIndex(item)}
                onPress={() => selection.toggleAsset(item)}
              />
            )}
          />
        )}
      </View>
      <Button
        label={
          selectedAssets.length > 0
            ? `Add ${formatCount(selectedAssets.length, 'photo')}`
            : 'Select photos'
        }
        isDisabled={selectedAssets.length === 0}
        isLoading={selection.isConfirming}
        onPress={selection.confirmSelection}
      />
    </View>
  );
}

type LibraryTileProps = { asset: LibraryAsset; selectionIndex: number; onPress: () => void };

function LibraryTile({ asset, selectionIndex, onPress }: LibraryTileProps) {
  const isSelected = selectionIndex >= 0;
  return (
    <Pressable
      role="checkbox"
      aria-label={asset.name}
      aria-checked={isSelected}
      onPress={onPress}
      className={`aspect-square active:opacity-70 ${isSelected ? 'p-2' : 'p-px'}`}
    >
      <LocalThumbnail
        uri={asset.thumbnailUri}
        className={isSelected ? 'flex-1 rounded-xl' : 'flex-1'}
      />
      <View
        className={`absolute right-1.5 top-1.5 min-h-6 min-w-6 items-center justify-center rounded-full border-2 border-white px-1 ${isSelected ? 'bg-button' : 'bg-toast/30'}`}
      >
        {isSelected && (
          <Text variant="caption" color="white" className="font-semibold">
            {selectionIndex + 1}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
