/** The image library's own cache, which holds the thumbnails that grids have shown. */
export type ImageCache = {
  getByteCount(): Promise<number>;
  clear(): Promise<void>;
};
