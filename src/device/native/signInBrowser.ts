import { openAuthSessionAsync } from 'expo-web-browser';

import type { SignInBrowser } from '../signInBrowser';

const RETURN_URL = 'lightstack://link';

export const nativeSignInBrowser: SignInBrowser = {
  returnUrl: RETURN_URL,
  async openSignIn(authorizeUrl) {
    // Without the browser's cookies, a second account of the same service can sign in. Android
    // ignores this option.
    const result = await openAuthSessionAsync(authorizeUrl, RETURN_URL, {
      preferEphemeralSession: true,
    });
    return result.type === 'success' ? result.url : null;
  },
};
