import { View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { PhotoSource } from '../../services/photos/photoSource';
import type { Photo } from '../../types/api';
import { getDisplayTitle } from '../../utils/titles';
import { PhotoImage } from '../photos/PhotoImage';
import { StackablePressable } from '../stack/StackablePressable';
import { SectionHeader } from '../ui/SectionHeader';
import { CardRow } from './CardRow';

const CARD_COUNT = 8;
const CARD_SIZE = 132;

type PopularSectionProps = { source: PhotoSource; photos: Photo[]; isLoading: boolean };

/** A row of Explore's photos, each of which opens the viewer on `source`. */
export function PopularSection({ source, photos, isLoading }: PopularSectionProps) {
  const navigation = useAppNavigation();
  if (photos.length === 0 && !isLoading) return null;

  return (
    <>
      <SectionHeader
        title="Popular today"
        className="px-4"
        action={{ label: 'See all', onPress: () => navigation.push('Explore') }}
      />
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
  return (
    <View
      className="overflow-hidden rounded-2xl bg-surface"
      style={{ width: CARD_SIZE, height: CARD_SIZE }}
    >
      {photo && <PhotoImage photo={photo} width={CARD_SIZE} height={CARD_SIZE} />}
    </View>
  );
}
