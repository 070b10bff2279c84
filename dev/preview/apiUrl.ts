declare global {
  /** Set by Playwright before the page loads, so that one export works with a server on any port. */
  var previewApiUrl: string | undefined;
}

export const apiUrl =
  globalThis.previewApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:5050';
