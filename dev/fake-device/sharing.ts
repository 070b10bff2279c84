import type { SharingAdapter } from '../../src/device/sharing';

export function createFakeSharing() {
  return {
    shareText: jest.fn<Promise<void>, [text: string, subject: string]>(async () => undefined),
    shareFile: jest.fn<Promise<void>, [uri: string, mimeType: string]>(async () => undefined),
    requestSavePermission: jest.fn<Promise<boolean>, []>(async () => true),
    saveToLibrary: jest.fn<Promise<void>, [uri: string]>(async () => undefined),
  } satisfies SharingAdapter;
}
