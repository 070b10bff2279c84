export type PickedFile = {
  uri: string;
  name: string;
  byteCount: number;
  /** True for a copy that a picker made; `deleteTemporaryFile` removes it. */
  isTemporary: boolean;
};

export type PickResult =
  /** `files` is empty if the user cancelled. */
  { status: 'picked'; files: PickedFile[] } | { status: 'denied' };

export type LibraryAccess = 'all' | 'limited' | 'denied';

export type LibraryAsset = { id: string; name: string; thumbnailUri: string };

export type SystemLibraryPicker = { kind: 'system_picker'; pickPhotos(): Promise<PickResult> };

/** Android's system picker removes GPS data from its copies, so the app lists the library itself. */
export type BrowsableLibrary = {
  kind: 'browsable';
  requestAccess(): Promise<LibraryAccess>;
  /** Lets a user who granted limited access change which photos the app may read. */
  changeLimitedAccess(): Promise<void>;
  /** Lists photos, newest first. */
  listAssets(offset: number, limit: number): Promise<LibraryAsset[]>;
  getOriginal(asset: LibraryAsset): Promise<PickedFile>;
};

/** Every source yields the file's original bytes. */
export type PhotoSources = {
  library: SystemLibraryPicker | BrowsableLibrary;
  capturePhoto(): Promise<PickResult>;
  pickFiles(): Promise<PickResult>;
  deleteTemporaryFile(uri: string): Promise<void>;
};
