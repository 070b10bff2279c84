export type SharingAdapter = {
  /** Opens the system share sheet with `text`. Resolves when it is dismissed, too. */
  shareText: (text: string, subject: string) => Promise<void>;
  /** Opens the system share sheet with a local file. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  /** Asks to add photos to the device library, without reading it. Resolves true when granted. */
  requestSavePermission: () => Promise<boolean>;
  saveToLibrary: (uri: string) => Promise<void>;
};
