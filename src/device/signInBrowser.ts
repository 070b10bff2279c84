export type SignInBrowser = {
  /** The URL whose redirect ends a sign-in. The server allow-lists it. */
  returnUrl: string;
  /** Shows a service's sign-in page. Resolves to the redirect's full URL, or null if dismissed. */
  openSignIn(authorizeUrl: string): Promise<string | null>;
};
