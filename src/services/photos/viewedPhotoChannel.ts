import { hashKey } from '@tanstack/react-query';

import type { PhotoSource } from './photoSource';

type Listener = (photoId: string) => void;

/** Tells the grid of a source which photo its viewer shows, so that it can scroll there. */
export function createViewedPhotoChannel() {
  const subscriptions = new Set<{ sourceKey: string; listener: Listener }>();

  return {
    publish(source: PhotoSource, photoId: string): void {
      const publishedKey = hashKey([source]);
      for (const { sourceKey, listener } of subscriptions) {
        if (sourceKey === publishedKey) listener(photoId);
      }
    },
    subscribe(source: PhotoSource, listener: Listener): () => void {
      const subscription = { sourceKey: hashKey([source]), listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
  };
}
