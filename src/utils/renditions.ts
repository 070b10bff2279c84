import type { Size } from '../types/size';

type PhotoImages = { largeUrl: string; renditions: (Size & { url: string })[] };

/** Returns the smallest rendition that covers `pixelSize`, or the largest when none does. */
export function selectRenditionUrl(photo: PhotoImages, pixelSize: Size): string {
  const coveringRendition = photo.renditions.find(
    ({ width, height }) => width >= pixelSize.width && height >= pixelSize.height,
  );
  return coveringRendition?.url ?? photo.largeUrl;
}
