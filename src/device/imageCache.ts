/** The image library's own cache, which holds the images that the app has shown. */
export type ImageCache = {
  /** Resolves to the URI of the file that was downloaded from `url`, or null if there is none. */
  findFileUri(url: string): Promise<string | null>;
  /** Downloads images that are about to be shown. One that fails is skipped. */
  prefetch(urls: string[], headers?: Record<string, string>): Promise<unknown>;
  getByteCount(): Promise<number>;
  clear(): Promise<void>;
};
