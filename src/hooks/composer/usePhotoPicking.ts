import { useState } from 'react';

import { useDevice } from '../../context/ServicesContext';
import type { PickResult } from '../../device/photoSources';
import { capturePhoto } from '../../services/composer/capturePhoto';
import type { ComposerDraft } from '../../services/composer/composerDraft';
import type { PhotoOrigin } from '../../services/composer/draftPhoto';
import { useQueueState } from '../uploads/useQueueState';
import { useToast } from '../useToast';

const CAMERA_ERROR = 'The camera isn’t available.';
const PICKER_ERROR = 'Those photos couldn’t be opened. Try again.';

export type PickingSheet = 'sources' | 'library' | 'library_denied' | 'camera_denied';

export type PhotoPicking = ReturnType<typeof usePhotoPicking>;

/** Opens the sources, and tracks which of their sheets is showing. */
export function usePhotoPicking(draft: ComposerDraft) {
  const device = useDevice();
  const { photoSources } = device;
  const showToast = useToast();
  const recoveredFiles = useQueueState((state) => state.recoveredFiles);
  const [openSheet, setOpenSheet] = useState<PickingSheet | null>(null);
  const [isLibraryLimited, setIsLibraryLimited] = useState(false);
  const [isPicking, setIsPicking] = useState(false);

  function addResult(result: PickResult, origin: PhotoOrigin): void {
    if (result.status === 'picked') draft.addFiles(result.files, origin);
    else setOpenSheet('library_denied');
  }

  async function openLibrary(): Promise<void> {
    const { library } = photoSources;
    if (library.kind === 'system_picker') return addResult(await library.pickPhotos(), 'library');
    const access = await library.requestAccess();
    setIsLibraryLimited(access === 'limited');
    setOpenSheet(access === 'denied' ? 'library_denied' : 'library');
  }

  async function openCamera(): Promise<void> {
    const outcome = await capturePhoto(device, draft);
    if (outcome === 'denied') setOpenSheet('camera_denied');
    if (outcome === 'added_without_saving') showToast('This photo wasn’t saved to your library.');
  }

  const openFiles = async () => addResult(await photoSources.pickFiles(), 'files');

  async function addRecoveredFiles(): Promise<void> {
    const files = recoveredFiles.map(({ uri, byteCount }, index) => ({
      uri,
      byteCount,
      name: `Recovered ${index + 1}`,
      isTemporary: false,
    }));
    draft.addFiles(files, 'recovered');
  }

  async function pickPhotos(origin: PhotoOrigin): Promise<void> {
    const openSource = {
      library: openLibrary,
      camera: openCamera,
      files: openFiles,
      recovered: addRecoveredFiles,
    }[origin];
    setOpenSheet(null);
    setIsPicking(true);
    await openSource().catch(() => showToast(origin === 'camera' ? CAMERA_ERROR : PICKER_ERROR));
    setIsPicking(false);
  }

  function openSettings(): void {
    setOpenSheet(null);
    device.links.openSettings().catch(() => showToast('Settings couldn’t be opened.'));
  }

  return { pickPhotos, isPicking, openSheet, setOpenSheet, isLibraryLimited, openSettings };
}
