import { View } from 'react-native';

import { useExploreSource } from '../../hooks/photos/useExploreSource';
import { usePhotoList } from '../../hooks/photos/usePhotoList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayout } from '../../hooks/useLayout';
import type { Photo } from '../../types/api';
import { getDisplayTitle } from '../../utils/titles';
import { PhotoImage } from '../photos/PhotoImage';
import { StackablePressable } from '../stack/StackablePressable';
import { Banner } from '../ui/Banner';
import { SectionHeader } from '../ui/SectionHeader';
import { CardRow } from './CardRow';

const CARD_COUNT = 8;
const COMPACT_CARD_SIZE = 132;
const WIDE_CARD_SIZE = 200;

/** A row of Explore's photos. `excludedPhoto` is one that the screen already shows. */
export function PopularSection({ excludedPhoto }: { excludedPhoto?: Photo }) {
  const navigation = useAppNavigation();
  const source = useExploreSource();
  const { items, status, retry } = usePhotoList(source);
  const photos = items.filter(({ id }) => id !== excludedPhoto?.id);
  const isLoading = status === 'pending';
  const hasFailed = status === 'error';
  if (photos.length === 0 && status === 'success') return null;

  return (
    <>
      <SectionHeader
        title="Popular today"
        className="px-4"
        action={{ label: 'See all', onPress: () => navigation.push('Explore') }}
      />
      {hasFailed && (
        <Banner
          tone="neutral"
          message="Today’s photos didn’t load."
          action={{ label: 'Try again', onPress: retry }}
          className="mx-4"
        />
      )}
      <CardRow>
        {isLoading && Array.from({ length: CARD_COUNT }, (_, index) => <Card key={index} />)}
        {photos.slice(0, CARD_COUNT).map((photo) => (
          <StackablePressable
            key={photo.id}
            testID="popular-photo"
            target={photo}
            label={`Popular: ${getDisplayTitle(photo)}`}
            onPress={() => navigation.push('Viewer', { source, photoId: photo.id })}
          >
            <Card photo={photo} />
          </StackablePressable>
        ))}
      </CardRow>
    </>
  );
}

function Card({ photo }: { photo?: Photo }) {
  const size = useLayout() === 'compact' ? COMPACT_CARD_SIZE : WIDE_CARD_SIZE;
  return (
    <View className="overflow-hidden rounded-2xl bg-surface" style={{ width: size, height: size }}>
      {photo && <PhotoImage photo={photo} width={size} height={size} />}
    </View>
  );
}
