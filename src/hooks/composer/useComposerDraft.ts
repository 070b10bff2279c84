import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import {
  createComposerDraft,
  type ComposerDraft,
  type StagingProgress,
} from '../../services/composer/composerDraft';

/** Creates a draft that lives as long as the calling screen. */
export function useComposerDraft() {
  const { device, uploadQueue } = useServices();
  const [draft] = useState(() => createComposerDraft({ ...device, uploadQueue }));
  useEffect(() => () => void draft.dispose(), [draft]);
  const photos = useStore(draft.store, (state) => state.photos);
  const isStaging = useStore(draft.store, (state) => state.staging !== null);
  return { draft, photos, isStaging };
}

/** Renders once for each copied file, so use it only in the component that shows it. */
export function useStagingProgress(draft: ComposerDraft): StagingProgress | null {
  return useStore(draft.store, (state) => state.staging);
}
