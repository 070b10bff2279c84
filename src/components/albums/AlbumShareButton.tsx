import { useState } from 'react';

import type { Album } from '../../types/api';
import { ShareSheet } from '../sharing/ShareSheet';
import { IconButton } from '../ui/IconButton';

export function AlbumShareButton({ album }: { album: Album }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" label="Share" onPress={() => setIsOpen(true)} />
      <ShareSheet item={album} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
