import { memo, useState } from 'react';
import { View } from 'react-native';

import type { Photo } from '../../types/api';
import { getDisplayTitle } from '../../utils/titles';
import { PhotoImage } from '../photos/PhotoImage';
import { StackablePressable } from '../stack/StackablePressable';
import { Icon } from '../ui/Icon';

type PhotoTileProps = {
  photo: Photo;
  width: number;
  height: number;
  onPress: (photo: Photo) => void;
};

export const PhotoTile = memo(function PhotoTile({
  photo,
  width,
  height,
  onPress,
}: PhotoTileProps) {
  // An id rather than a flag, because the list recycles this component for other photos.
  const [failedPhotoId, setFailedPhotoId] = useState<string | null>(null);
  return (
    <StackablePressable
      testID="photo-tile"
      target={photo}
      label={getDisplayTitle(photo)}
      onPress={() => onPress(photo)}
      style={{ width, height }}
    >
      <View className="flex-1 items-center justify-center bg-surface">
        {failedPhotoId === photo.id && <Icon name="image-outline" color="secondary" />}
        <PhotoImage
          photo={photo}
          width={width}
          height={height}
          onError={() => setFailedPhotoId(photo.id)}
        />
      </View>
    </StackablePressable>
  );
});
