import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RemotePhotoSource } from '../../services/photos/photoSource';
import { PhotoGrid } from '../grid/PhotoGrid';

export function FavouritesTab({ source }: { source: RemotePhotoSource }) {
  const navigation = useAppNavigation();
  return (
    <PhotoGrid
      source={source}
      empty={{
        icon: 'heart-outline',
        title: 'No favourites yet',
        message: 'Open someone’s photo and choose Favourite to keep it here.',
        action: { label: 'Explore photos', onPress: () => navigation.push('Explore') },
      }}
    />
  );
}
