import { useState } from 'react';

import type { BatchSettings } from '../../services/composer/buildStagingItem';
import type { ComposerDraft } from '../../services/composer/composerDraft';
import { hasRemovableSource } from '../../services/composer/draftPhoto';
import type { StagingResult } from '../../services/uploads/stageUploads';
import { formatBytes, formatCount } from '../../utils/formatNumber';
import { useToast } from '../useToast';

function describeStagingError(result: StagingResult, isSourceRemovable: boolean): string | null {
  if (result.kind === 'insufficient_space') {
    return `This device needs ${formatBytes(result.missingByteCount)} more free space. Free some up, or upload fewer photos at a time.`;
  }
  if (result.failedCount === 0) return null;
  const advice = isSourceRemovable
    ? 'Check that the card or drive is connected, then try again.'
    : 'Check this device’s free space, then try again.';
  return `${formatCount(result.failedCount, 'photo')} couldn’t be copied. ${advice}`;
}

/** Queues the draft. `onComplete` runs only if every photo was queued; the others stay in the draft. */
export function useSubmitDraft(draft: ComposerDraft, onComplete: () => void) {
  const showToast = useToast();
  const [error, setError] = useState<string | null>(null);

  async function queuePhotos(settings: BatchSettings): Promise<void> {
    const { photos } = draft.store.getState();
    const isSourceRemovable = hasRemovableSource(photos);
    const result = await draft.submit(settings);
    setError(describeStagingError(result, isSourceRemovable));
    if (result.kind === 'insufficient_space' || result.queuedCount === 0) return;

    const isComplete = result.queuedCount === photos.length;
    const message = `${formatCount(result.queuedCount, 'photo')} added to Uploads.`;
    showToast(
      isComplete && isSourceRemovable
        ? `${message} You can remove the card or drive now.`
        : message,
    );
    if (isComplete) onComplete();
  }

  function submitDraft(settings: BatchSettings): Promise<void> {
    setError(null);
    return queuePhotos(settings).catch(() => setError('The photos couldn’t be copied. Try again.'));
  }

  return { submitDraft, error };
}
