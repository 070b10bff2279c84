import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useServices } from '../../context/ServicesContext';
import { downloadPhotoFile } from '../../services/sharing/downloadPhotoFile';
import type { Photo } from '../../types/api';
import { useToast } from '../useToast';

export type ExportTarget = 'library' | 'shareSheet';

type ExportRequest = { target: ExportTarget; downloadUrl: string; signal: AbortSignal };

export type PhotoExport = {
  exportPhoto: (target: ExportTarget, downloadUrl: string) => void;
  pendingTarget: ExportTarget | null;
};

/** Downloads `photo` and hands the file to a target. Unmounting cancels the download. */
export function useExportPhoto(photo: Photo, onFinish: () => void): PhotoExport {
  const { device, getImageRequest } = useServices();
  const showToast = useToast();
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function runExport({ target, downloadUrl, signal }: ExportRequest): Promise<void> {
    if (target === 'library' && !(await device.sharing.requestSavePermission())) {
      const action = { label: 'Settings', onPress: () => void device.links.openSettings() };
      return showToast('Allow Lightstack to add to your photo library.', action);
    }
    const image = getImageRequest(downloadUrl, photo.accountId);
    const file = await downloadPhotoFile(device, { title: photo.title, image, signal });
    if (target === 'shareSheet') return device.sharing.shareFile(file.uri, file.mimeType);
    await device.sharing.saveToLibrary(file.uri);
    showToast('Saved to your photo library');
  }

  const mutation = useMutation({
    mutationFn: runExport,
    onError: (_error, { signal }) => {
      if (!signal.aborted) showToast('That didn’t work. Check your connection and free space.');
    },
  });

  return {
    exportPhoto(target, downloadUrl) {
      controller.current = new AbortController();
      const { signal } = controller.current;
      mutation.mutate({ target, downloadUrl, signal }, { onSuccess: onFinish });
    },
    pendingTarget: mutation.isPending ? mutation.variables.target : null,
  };
}
