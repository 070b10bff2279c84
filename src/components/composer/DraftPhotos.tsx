import { useState } from 'react';

import type { ComposerForm } from '../../hooks/composer/useComposerForm';
import { useDraftIssues } from '../../hooks/composer/useDraftIssues';
import type { PhotoPicking } from '../../hooks/composer/usePhotoPicking';
import type { ComposerDraft } from '../../services/composer/composerDraft';
import type { DraftPhoto } from '../../services/composer/draftPhoto';
import { Sheet } from '../ui/Sheet';
import { PhotoDetailsForm } from './PhotoDetailsForm';
import { PhotoStrip } from './PhotoStrip';
import { SelectionNotices } from './SelectionNotices';

type DraftPhotosProps = {
  draft: ComposerDraft;
  photos: DraftPhoto[];
  composer: ComposerForm;
  picking: PhotoPicking;
};

/** The chosen photos, their notices and the sheet for one photo's details. */
export function DraftPhotos({ draft, photos, composer, picking }: DraftPhotosProps) {
  const issues = useDraftIssues(photos, composer.target);
  // The URI outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [details, setDetails] = useState({ uri: '', isOpen: false });
  const detailsPhoto = photos.find(({ file }) => file.uri === details.uri);
  const closeDetails = () => setDetails({ ...details, isOpen: false });
  const removePhotos = (removedPhotos: DraftPhoto[]) =>
    draft.removePhotos(removedPhotos.map(({ file }) => file.uri));

  return (
    <>
      <PhotoStrip
        photos={photos}
        issues={issues}
        isAdding={picking.isPicking}
        onOpen={({ file }) => setDetails({ uri: file.uri, isOpen: true })}
        onRemove={(photo) => removePhotos([photo])}
        onAdd={() => picking.setOpenSheet('sources')}
      />
      <SelectionNotices
        photos={photos}
        target={composer.target}
        issues={issues}
        onSkip={removePhotos}
      />
      <Sheet isOpen={details.isOpen} onClose={closeDetails} title={detailsPhoto?.file.name ?? ''}>
        {detailsPhoto && (
          <PhotoDetailsForm
            key={details.uri}
            photo={detailsPhoto}
            composer={composer}
            onChange={(overrides) => draft.updatePhoto(details.uri, { overrides })}
            onDone={closeDetails}
          />
        )}
      </Sheet>
    </>
  );
}
