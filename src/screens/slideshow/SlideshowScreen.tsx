import { useKeepAwake } from 'expo-keep-awake';

import { FullScreenSlideshow } from '../../components/slideshow/FullScreenSlideshow';
import { SlideshowRemote } from '../../components/slideshow/SlideshowRemote';
import { ListFallback } from '../../components/viewer/ListFallback';
import { usePhotoList } from '../../hooks/photos/usePhotoList';
import { useExternalDisplay } from '../../hooks/slideshow/useExternalDisplay';
import { useSlideshow } from '../../hooks/slideshow/useSlideshow';
import type { ScreenProps } from '../../navigation/types';
import { formatPosition } from '../../utils/formatPosition';

export function SlideshowScreen({ route, navigation }: ScreenProps<'Slideshow'>) {
  const { source, photoId } = route.params;
  const list = usePhotoList(source);
  const slideshow = useSlideshow(list, photoId);
  const hasExternalDisplay = useExternalDisplay(slideshow.slide?.image);
  // Deactivation rejects on Android when the activity has already been destroyed.
  useKeepAwake('slideshow', { suppressDeactivateWarnings: true });
  const closeSlideshow = (): void => navigation.goBack();

  if (list.items.length === 0)
    return <ListFallback list={list} source={source} onClose={closeSlideshow} />;

  const index = list.items.findIndex((photo) => photo.id === slideshow.slide?.photo.id);
  const positionLabel = index >= 0 ? formatPosition(index, list) : undefined;
  const SlideshowView = hasExternalDisplay ? SlideshowRemote : FullScreenSlideshow;
  return (
    <SlideshowView slideshow={slideshow} positionLabel={positionLabel} onClose={closeSlideshow} />
  );
}
