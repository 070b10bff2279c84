import { useEffect } from 'react';

import { ListFallback } from '../../components/viewer/ListFallback';
import { PhotoViewer } from '../../components/viewer/PhotoViewer';
import { usePhotoList } from '../../hooks/photos/usePhotoList';
import { useReportViewedPhoto } from '../../hooks/photos/useViewedPhoto';
import { useCurrentPhoto } from '../../hooks/viewer/useCurrentPhoto';
import type { ScreenProps } from '../../navigation/types';

export function ViewerScreen({ route, navigation }: ScreenProps<'Viewer'>) {
  const { source, photoId } = route.params;
  const list = usePhotoList(source);
  const { photo, index, selectIndex } = useCurrentPhoto(list, photoId);
  const reportViewedPhoto = useReportViewedPhoto();
  const currentPhotoId = photo?.id;
  const closeViewer = (): void => navigation.goBack();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (currentPhotoId) reportViewedPhoto(source, currentPhotoId);
      }),
    [navigation, reportViewedPhoto, source, currentPhotoId],
  );

  if (!photo) return <ListFallback list={list} source={source} onClose={closeViewer} />;
  return (
    <PhotoViewer
      source={source}
      list={list}
      photo={photo}
      index={index}
      onIndexChange={selectIndex}
      onClose={closeViewer}
    />
  );
}
