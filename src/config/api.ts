const DEVELOPMENT_API_URL = 'http://localhost:5050';

/**
 * Returns the server's address without a trailing slash. A release build has no default and needs
 * HTTPS, because Android refuses plain HTTP in it and the app would only appear to be offline.
 */
export function getApiUrl(configuredUrl: string | undefined, isDevelopment: boolean): string {
  if (!isDevelopment && !configuredUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build; it is "${configuredUrl ?? ''}".`,
    );
  }
  return (configuredUrl || DEVELOPMENT_API_URL).replace(/\/+$/, '');
}
