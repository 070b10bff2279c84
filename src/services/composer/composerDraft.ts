import { createStore } from 'zustand/vanilla';

import type { FileSystem } from '../../device/fileSystem';
import type { PhotoSources, PickedFile } from '../../device/photoSources';
import { inspectPhoto, type PhotoInspection } from '../uploads/inspectPhoto';
import type { StagingResult } from '../uploads/stageUploads';
import type { UploadQueue } from '../uploads/uploadQueue';
import { buildStagingItem, type BatchSettings } from './buildStagingItem';
import type { DraftPhoto, PhotoOrigin } from './draftPhoto';

const INSPECTION_GROUP_SIZE = 25;

export type StagingProgress = { queuedCount: number; totalCount: number };

export type ComposerDraftState = { photos: DraftPhoto[]; staging: StagingProgress | null };

type Dependencies = {
  fileSystem: FileSystem;
  photoSources: PhotoSources;
  uploadQueue: Pick<UploadQueue, 'enqueue' | 'createBatchId'>;
};

export type ComposerDraft = ReturnType<typeof createComposerDraft>;

/** The photos of one composer session, identified by URI. All of them belong to one batch. */
export function createComposerDraft({ fileSystem, photoSources, uploadQueue }: Dependencies) {
  const store = createStore<ComposerDraftState>(() => ({ photos: [], staging: null }));
  const batchId = uploadQueue.createBatchId();
  let inspections = Promise.resolve();
  let staging: { controller: AbortController; result: Promise<StagingResult> } | null = null;

  const hasPhoto = (uri: string) => store.getState().photos.some(({ file }) => file.uri === uri);

  function updatePhoto(uri: string, changes: Partial<DraftPhoto>): void {
    store.setState(({ photos }) => ({
      photos: photos.map((photo) => (photo.file.uri === uri ? { ...photo, ...changes } : photo)),
    }));
  }

  // One file at a time bounds the memory; one state change for the group bounds the renders.
  async function inspectFiles(files: PickedFile[]): Promise<void> {
    const inspectionsByUri = new Map<string, PhotoInspection>();
    for (const file of files.filter(({ uri }) => hasPhoto(uri))) {
      inspectionsByUri.set(file.uri, await inspectPhoto(fileSystem, file));
    }
    store.setState(({ photos }) => ({
      photos: photos.map((photo) => ({
        ...photo,
        inspection: inspectionsByUri.get(photo.file.uri) ?? photo.inspection,
      })),
    }));
  }

  function addFiles(
    files: PickedFile[],
    origin: PhotoOrigin,
    capture: DraftPhoto['capture'] = null,
  ): void {
    const newFiles = files.filter(({ uri }) => !hasPhoto(uri));
    const newPhotos = newFiles.map((file) => ({
      file,
      origin,
      capture,
      inspection: null,
      overrides: {},
    }));
    store.setState(({ photos }) => ({ photos: [...photos, ...newPhotos] }));
    for (let index = 0; index < newFiles.length; index += INSPECTION_GROUP_SIZE) {
      const group = newFiles.slice(index, index + INSPECTION_GROUP_SIZE);
      inspections = inspections.then(() => inspectFiles(group));
    }
  }

  // A copy that cannot be deleted is in a cache directory, which the system purges.
  async function deleteTemporaryFiles(photos: DraftPhoto[]): Promise<void> {
    const files = photos.map(({ file }) => file).filter((file) => file.isTemporary);
    await Promise.allSettled(files.map(({ uri }) => photoSources.deleteTemporaryFile(uri)));
  }

  function removePhotos(uris: string[]): void {
    const { photos } = store.getState();
    const isRemoved = ({ file }: DraftPhoto) => uris.includes(file.uri);
    store.setState({ photos: photos.filter((photo) => !isRemoved(photo)) });
    void deleteTemporaryFiles(photos.filter(isRemoved));
  }

  async function stagePhotos(settings: BatchSettings, signal: AbortSignal): Promise<StagingResult> {
    const totalCount = store.getState().photos.length;
    const queuedUris: string[] = [];
    store.setState({ staging: { queuedCount: 0, totalCount } });
    try {
      await inspections;
      const items = store
        .getState()
        .photos.map((photo) => buildStagingItem(photo, batchId, settings));
      return await uploadQueue.enqueue(items, {
        signal,
        onItemQueued({ sourceUri }) {
          queuedUris.push(sourceUri);
          store.setState({ staging: { queuedCount: queuedUris.length, totalCount } });
        },
      });
    } finally {
      // A complete batch stays as it is while the screen closes; otherwise the rest can be retried.
      if (queuedUris.length < totalCount) {
        removePhotos(queuedUris);
        store.setState({ staging: null });
        staging = null;
      }
    }
  }

  /** A second call while the first runs, as after a double tap, shares its result. */
  function submit(settings: BatchSettings): Promise<StagingResult> {
    const controller = new AbortController();
    staging ??= { controller, result: stagePhotos(settings, controller.signal) };
    return staging.result;
  }

  const stopStaging = () => staging?.controller.abort();

  async function dispose(): Promise<void> {
    stopStaging();
    await Promise.allSettled([staging?.result]);
    removePhotos(store.getState().photos.map(({ file }) => file.uri));
  }

  return { store, batchId, addFiles, updatePhoto, removePhotos, submit, stopStaging, dispose };
}
