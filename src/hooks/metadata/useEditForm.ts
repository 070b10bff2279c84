import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { getErrorMessage } from '../../services/api/apiError';
import {
  buildEditSchema,
  METADATA_FIELDS,
  type Metadata,
} from '../../services/photos/metadataSchema';
import {
  adoptCreatedAlbums,
  buildPhotoEdit,
  describeFailures,
  getPhotoMetadata,
} from '../../services/photos/photoEdit';
import type { PhotoDetails, PhotoEditResult } from '../../types/api';
import { useToast } from '../useToast';
import { useDiscardGuard, type DiscardGuard } from './useDiscardGuard';
import { useMetadataForm, type MetadataControl } from './useMetadataForm';
import { useSavePhotoEdit } from './usePhotoEdit';

type EditForm = {
  control: MetadataControl;
  discardGuard: DiscardGuard;
  hasChanges: boolean;
  isSaving: boolean;
  /** Why the last save did not complete. */
  saveError: string | null;
  saveChanges: () => void;
};

/** The state of editing `photo`. A complete save leaves the screen; any other keeps the input. */
export function useEditForm(accountId: string, photo: PhotoDetails): EditForm {
  const [savedMetadata, setSavedMetadata] = useState(() => getPhotoMetadata(photo));
  const [saveError, setSaveError] = useState<string | null>(null);
  const schema = useMemo(() => buildEditSchema(savedMetadata.tags), [savedMetadata]);
  const form = useMetadataForm(savedMetadata, schema);
  const mutation = useSavePhotoEdit(accountId, photo.id);
  const showToast = useToast();

  const { data: metadata } = schema.safeParse(useWatch({ control: form.control }));
  const hasChanges = !metadata || Object.keys(buildPhotoEdit(savedMetadata, metadata)).length > 0;
  const discardGuard = useDiscardGuard(hasChanges);

  function showPartialFailure(submitted: Metadata, result: PhotoEditResult): void {
    const { albums, newAlbumTitles } = adoptCreatedAlbums(submitted, result.photo.albums);
    const haveAlbumsFailed = result.failures.some(({ field }) => field === 'albums');
    form.setValue('albums', albums);
    form.setValue('newAlbumTitles', haveAlbumsFailed ? newAlbumTitles : []);
    setSavedMetadata(getPhotoMetadata(result.photo));
    setSaveError([describeFailures(result.failures), ...result.notices].join(' '));
    for (const name of METADATA_FIELDS) {
      const messages = result.failures
        .filter(({ field }) => field === name)
        .map(({ message }) => message);
      if (messages.length > 0) form.setError(name, { message: messages.join(' ') });
    }
  }

  function submitMetadata(submitted: Metadata): void {
    setSaveError(null);
    mutation.mutate(buildPhotoEdit(savedMetadata, submitted), {
      onError: (error) => setSaveError(getErrorMessage(error)),
      onSuccess: (result) => {
        if (result.failures.length > 0) return showPartialFailure(submitted, result);
        showToast(['Changes saved', ...result.notices].join('. '));
        discardGuard.leaveScreen();
      },
    });
  }

  return {
    control: form.control,
    discardGuard,
    hasChanges,
    isSaving: mutation.isPending,
    saveError,
    saveChanges: () => void form.handleSubmit(submitMetadata)(),
  };
}
