import { useBrowsableLibrary } from '../../hooks/composer/useLibrarySelection';
import type { PhotoPicking } from '../../hooks/composer/usePhotoPicking';
import type { ComposerDraft } from '../../services/composer/composerDraft';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Sheet } from '../ui/Sheet';
import { LibraryGrid } from './LibraryGrid';
import { SourceList } from './SourceList';

const DENIED_SHEETS = [
  {
    name: 'library_denied',
    title: 'Allow access to your photos',
    message:
      'Lightstack needs your permission to show your library and upload the photos you choose. You can allow it in Settings.',
  },
  {
    name: 'camera_denied',
    title: 'Allow access to the camera',
    message:
      'Lightstack needs your permission to take a photo for upload. You can allow it in Settings.',
  },
];

export function PickingSheets({ picking, draft }: { picking: PhotoPicking; draft: ComposerDraft }) {
  const library = useBrowsableLibrary();
  const { openSheet } = picking;
  const closeSheet = () => picking.setOpenSheet(null);

  return (
    <>
      <Sheet isOpen={openSheet === 'sources'} onClose={closeSheet} title="Add photos">
        <SourceList onSelect={picking.pickPhotos} />
      </Sheet>
      {library && (
        <Sheet isOpen={openSheet === 'library'} onClose={closeSheet} title="Library" hasList>
          <LibraryGrid
            library={library}
            isLimited={picking.isLibraryLimited}
            onPicked={(files) => {
              draft.addFiles(files, 'library');
              closeSheet();
            }}
          />
        </Sheet>
      )}
      {DENIED_SHEETS.map(({ name, title, message }) => (
        <ConfirmSheet
          key={name}
          isOpen={openSheet === name}
          title={title}
          message={message}
          confirmLabel="Open Settings"
          cancelLabel="Not now"
          onConfirm={picking.openSettings}
          onClose={closeSheet}
        />
      ))}
    </>
  );
}
