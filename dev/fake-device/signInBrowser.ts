import type { SignInBrowser } from '../../src/device/signInBrowser';

const RETURN_URL = 'lightstack://link';

/** By default the user signs in successfully. Tests override `openSignIn` for other outcomes. */
export function createFakeSignInBrowser() {
  return {
    returnUrl: RETURN_URL,
    openSignIn: jest.fn<Promise<string | null>, [authorizeUrl: string]>(
      async () => `${RETURN_URL}?authorizationCode=code`,
    ),
  } satisfies SignInBrowser;
}
