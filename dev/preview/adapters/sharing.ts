import type { SharingAdapter } from '../../../src/device/sharing';

async function downloadFile(uri: string): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = uri;
  anchor.download = 'photo';
  anchor.click();
}

export const previewSharing: SharingAdapter = {
  async shareText(text) {
    window.alert(`On a phone, the share sheet opens with:\n\n${text}`);
  },
  shareFile: downloadFile,
  requestSavePermission: async () => true,
  saveToLibrary: downloadFile,
};
