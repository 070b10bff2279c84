export type ImageRequest = { uri: string; headers?: Record<string, string> };

type ImageRequestDependencies = {
  apiUrl: string;
  getSessionToken: (accountId: string) => string | null;
};

export type GetImageRequest = (url: string, accountId: string | null) => ImageRequest;

/** A `url` that starts with a slash is on our server; no other URL is sent the session token. */
export function createImageRequestGetter({
  apiUrl,
  getSessionToken,
}: ImageRequestDependencies): GetImageRequest {
  return (url, accountId) => {
    if (!url.startsWith('/')) return { uri: url };
    const sessionToken = accountId && getSessionToken(accountId);
    const headers = sessionToken ? { Authorization: `Bearer ${sessionToken}` } : undefined;
    return { uri: `${apiUrl}${url}`, headers };
  };
}
