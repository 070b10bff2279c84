import { ScrollView, View } from 'react-native';

import type { PhotoPicking } from '../../hooks/composer/usePhotoPicking';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { SourceList } from './SourceList';

/** The composer before any photo is chosen. */
export function SourceChooser({ picking }: { picking: PhotoPicking }) {
  return (
    <ScrollView contentContainerClassName="px-4 pb-4 pt-3">
      <Text role="heading" variant="title">
        Choose photos
      </Text>
      <Text color="secondary" className="pb-5 pt-1">
        Lightstack sends your original files, at full size and with their camera data.
      </Text>
      <SourceList onSelect={picking.pickPhotos} isDisabled={picking.isPicking} />
      {picking.isPicking && (
        <View className="flex-row items-center justify-center gap-2 pt-5">
          <Spinner />
          <Text variant="secondary">Getting your photos…</Text>
        </View>
      )}
    </ScrollView>
  );
}
