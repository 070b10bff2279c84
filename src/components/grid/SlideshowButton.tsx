import { usePhotoList } from '../../hooks/photos/usePhotoList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { PhotoSource } from '../../services/photos/photoSource';
import { IconButton } from '../ui/IconButton';

export function SlideshowButton({ source }: { source: PhotoSource }) {
  const navigation = useAppNavigation();
  const { items } = usePhotoList(source);
  return (
    <IconButton
      icon="play"
      label="Play slideshow"
      isDisabled={items.length === 0}
      onPress={() => navigation.push('Slideshow', { source })}
    />
  );
}
