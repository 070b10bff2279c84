import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import {
  createComposerDraft,
  type ComposerDraft,
  type ComposerDraftState,
} from '../../services/composer/composerDraft';

/** Creates a draft that lives as long as the calling screen. */
export function useComposerDraft(): ComposerDraftState & { draft: ComposerDraft } {
  const { device, uploadQueue } = useServices();
  const [draft] = useState(() => createComposerDraft({ ...device, uploadQueue }));
  useEffect(() => () => void draft.dispose(), [draft]);
  return { ...useStore(draft.store), draft };
}
