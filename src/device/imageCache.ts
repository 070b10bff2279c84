/** The image library's own cache, which holds the images that the app has shown. */
export type ImageCache = {
  /** Resolves to the URI of the file that was downloaded from `url`, or null if there is none. */
  findFileUri(url: string): Promise<string | null>;
  getByteCount(): Promise<number>;
  clear(): Promise<void>;
};
