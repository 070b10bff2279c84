import { useState } from 'react';

import type { BatchSettings } from '../../services/composer/buildStagingItem';
import type { ComposerDraft } from '../../services/composer/composerDraft';
import { formatBytes, formatCount } from '../../utils/formatNumber';
import { useToast } from '../useToast';

/** Queues the draft. `onComplete` runs only if every photo was queued; the others stay in the draft. */
export function useSubmitDraft(draft: ComposerDraft, onComplete: () => void) {
  const showToast = useToast();
  const [error, setError] = useState<string | null>(null);

  async function submitDraft(settings: BatchSettings): Promise<void> {
    const { photos } = draft.store.getState();
    setError(null);
    const result = await draft.submit(settings);

    if (result.kind === 'insufficient_space') {
      setError(
        `This device needs ${formatBytes(result.missingByteCount)} more free space. Free some up, or upload fewer photos at a time.`,
      );
    } else if (result.failedCount > 0) {
      setError(
        `${formatCount(result.failedCount, 'photo')} couldn’t be copied. Check that the card or drive is connected, then try again.`,
      );
    } else {
      const hasRemovableSource = photos.some(({ origin }) => origin === 'files');
      const isComplete = result.queuedCount === photos.length;
      const message = `${formatCount(result.queuedCount, 'photo')} added to Uploads.`;
      showToast(
        isComplete && hasRemovableSource
          ? `${message} You can remove the card or drive now.`
          : message,
      );
      if (isComplete) onComplete();
    }
  }

  return { submitDraft, error };
}
