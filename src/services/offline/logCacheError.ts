/** For work that the user did not ask for, and whose failure costs only a later download. */
export function logCacheError(error: unknown): void {
  console.warn('An offline cache operation failed.', error);
}
