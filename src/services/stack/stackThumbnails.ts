import type { FileSystem } from '../../device/fileSystem';
import type { FileTransfer } from '../../device/fileTransfer';
import type { Network } from '../../device/network';
import type { Account } from '../../types/api';
import type { GetImageRequest } from '../api/imageRequest';
import { downloadImage } from '../files/downloadImage';
import { logCacheError } from '../offline/logCacheError';
import { findItemAccount, type StackItem } from './stackItem';
import type { StackStore } from './stackStore';

const THUMBNAIL_DIRECTORY = 'stack';

type Dependencies = {
  stack: StackStore;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  network: Network;
  getImageRequest: GetImageRequest;
  getAccounts: () => Account[];
};

/** Keeps a thumbnail on disk for each stack item, so that the stack needs no network or account. */
export function createStackThumbnails(dependencies: Dependencies) {
  const { stack, fileSystem, network, getImageRequest, getAccounts } = dependencies;
  const downloadingIds = new Set<string>();

  async function saveThumbnail(id: string): Promise<void> {
    const item = stack.store.getState().itemsById.get(id);
    if (!item?.thumbUrl || item.thumbnailPath || downloadingIds.has(id)) return;
    const accountId = findItemAccount(item, getAccounts())?.id ?? null;
    const { uri, headers } = getImageRequest(item.thumbUrl, accountId);
    const path = getThumbnailPath(item);

    downloadingIds.add(id);
    try {
      await downloadImage(dependencies, { url: uri, headers, path });
      await stack.setThumbnailPath(id, path);
    } catch {
      // The item keeps its remote thumbnail, and the next launch or reconnection tries again.
    } finally {
      downloadingIds.delete(id);
    }
  }

  async function saveMissingThumbnails(): Promise<void> {
    for (const { id } of stack.store.getState().items) await saveThumbnail(id);
  }

  /** Deletes the files of removed items, which Undo needed until now, and forgets missing files. */
  async function repairThumbnails(): Promise<void> {
    const { items } = stack.store.getState();
    const files = await fileSystem.listFiles(THUMBNAIL_DIRECTORY);
    const existingPaths = new Set(files.map(({ name }) => `${THUMBNAIL_DIRECTORY}/${name}`));
    const expectedPaths = new Set(items.map(getThumbnailPath));

    for (const path of existingPaths) {
      if (!expectedPaths.has(path)) await fileSystem.deleteFile(path);
    }
    for (const { id, thumbnailPath } of items) {
      if (thumbnailPath && !existingPaths.has(thumbnailPath))
        await stack.setThumbnailPath(id, null);
    }
  }

  /** Repairs the directory, then saves missing thumbnails now and on each reconnection. */
  function start(): () => void {
    void repairThumbnails().catch(logCacheError).then(saveMissingThumbnails);
    return network.subscribe(({ isConnected }) => {
      if (isConnected) void saveMissingThumbnails();
    });
  }

  return { start, saveThumbnail, repairThumbnails };
}

function getThumbnailPath({ id }: StackItem): string {
  const fileName = id.replace(/[^a-z0-9]/g, (character) => `_${character.charCodeAt(0)}_`);
  return `${THUMBNAIL_DIRECTORY}/${fileName}.jpg`;
}
