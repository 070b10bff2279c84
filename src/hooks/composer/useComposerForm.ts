import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { BatchSettings, Destination } from '../../services/composer/buildStagingItem';
import { EMPTY_METADATA } from '../../services/photos/metadataSchema';
import { useActiveAccount } from '../accounts/useActiveAccount';
import { useMetadataForm } from '../metadata/useMetadataForm';
import { useToast } from '../useToast';
import type { UploadTarget } from './useUploadTargets';

const PRIVACY_ERROR = 'Choose who can see these photos.';

export type ComposerForm = ReturnType<typeof useComposerForm>;

/** The batch's account, fields and destination. It starts on the active account if that takes uploads. */
export function useComposerForm(targets: [UploadTarget, ...UploadTarget[]]) {
  const { historyStore } = useServices().uploadQueue;
  const showToast = useToast();
  const [accountId, setAccountId] = useState(useActiveAccount()?.id);
  const target = targets.find(({ account }) => account.id === accountId) ?? targets[0];
  const getLastPrivacy = (id: string) => historyStore.getState().privacyByAccountId.get(id) ?? null;
  const form = useMetadataForm({ ...EMPTY_METADATA, privacy: getLastPrivacy(target.account.id) });
  const [destination, setDestination] = useState<Destination>({ kind: 'default' });

  // Albums, groups and privacy belong to one account; the text and the pin carry over.
  function selectAccount(id: string): void {
    if (id === target.account.id) return;
    setAccountId(id);
    setDestination({ kind: 'default' });
    form.reset({
      ...form.getValues(),
      albums: [],
      newAlbumTitles: [],
      groups: [],
      privacy: getLastPrivacy(id),
    });
  }

  // The field with the error may be scrolled out of view, so a toast repeats it.
  const handleSubmit = (onValid: (settings: BatchSettings) => Promise<void>) =>
    form.handleSubmit(
      (metadata) => {
        const { account, capability } = target;
        if (capability.fields.includes('privacy') && metadata.privacy === null) {
          form.setError('privacy', { message: PRIVACY_ERROR });
          return showToast(PRIVACY_ERROR);
        }
        return onValid({ accountId: account.id, capability, metadata, destination });
      },
      () => showToast('Check the fields marked in red.'),
    );

  return { target, selectAccount, form, destination, setDestination, handleSubmit };
}
