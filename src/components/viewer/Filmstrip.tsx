import { Pressable, View } from 'react-native';

import type { Photo } from '../../types/api';
import { getDisplayTitle } from '../../utils/titles';
import { PhotoImage } from '../photos/PhotoImage';

const THUMBNAIL_SIZE = 60;
const NEIGHBOUR_COUNT = 5;
const OFFSETS = Array.from({ length: NEIGHBOUR_COUNT * 2 + 1 }, (_, i) => i - NEIGHBOUR_COUNT);

type FilmstripProps = { photos: Photo[]; index: number; onSelect: (index: number) => void };

/** The photos around the current one, which stays in the centre. */
export function Filmstrip({ photos, index, onSelect }: FilmstripProps) {
  return (
    <View
      role="tablist"
      aria-label="Nearby photos"
      className="h-[76px] flex-row items-center justify-center gap-1"
    >
      {OFFSETS.map((offset) => {
        const photo = photos[index + offset];
        if (!photo) return <View key={offset} className="w-11" />;
        return (
          <Pressable
            key={photo.id}
            role="tab"
            aria-label={getDisplayTitle(photo)}
            aria-selected={offset === 0}
            onPress={() => onSelect(index + offset)}
            className={`overflow-hidden rounded bg-toast active:opacity-80 ${offset === 0 ? 'mx-1.5 h-[60px] w-[60px]' : 'h-12 w-11 opacity-60'}`}
          >
            <PhotoImage photo={photo} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
          </Pressable>
        );
      })}
    </View>
  );
}
