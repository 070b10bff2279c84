import { useStackActions } from '../../hooks/stack/useStackActions';
import { useIsInStack } from '../../hooks/stack/useStackItems';
import { usePhotoLinks } from '../../hooks/viewer/usePhotoLinks';
import type { Photo } from '../../types/api';
import { getDisplayTitle } from '../../utils/titles';
import { PhotoFileRows } from '../sharing/PhotoFileRows';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

type ViewerMenuProps = { isOpen: boolean; onClose: () => void; photo: Photo };

export function ViewerMenu({ isOpen, onClose, photo }: ViewerMenuProps) {
  const isInStack = useIsInStack(photo.id);
  const { toggleInStack } = useStackActions();
  const { serviceName, openOwner, openWebPage } = usePhotoLinks(photo);
  const createClosingHandler = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={getDisplayTitle(photo)}>
      <ListRow
        icon={isInStack ? 'remove-circle-outline' : 'layers-outline'}
        title={isInStack ? 'Remove from stack' : 'Add to stack'}
        trailing={null}
        onPress={createClosingHandler(() => toggleInStack(photo))}
      />
      {openOwner && (
        <ListRow
          icon="person-outline"
          title={`More from ${photo.ownerName}`}
          onPress={createClosingHandler(openOwner)}
        />
      )}
      {openWebPage && (
        <ListRow
          role="link"
          icon="open-outline"
          title={`View on ${serviceName}`}
          onPress={createClosingHandler(openWebPage)}
        />
      )}
      <PhotoFileRows photo={photo} onFinish={onClose} />
    </Sheet>
  );
}
