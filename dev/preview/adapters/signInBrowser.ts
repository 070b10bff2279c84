import type { SignInBrowser } from '../../../src/device/signInBrowser';

const RETURN_URL = `${window.location.origin}/link.html`;
const CLOSED_POLL_INTERVAL_MS = 250;

/** A popup window stands in for the browser sheet. public/link.html posts its URL back. */
export const previewSignInBrowser: SignInBrowser = {
  returnUrl: RETURN_URL,
  openSignIn(authorizeUrl) {
    const popup = window.open(authorizeUrl, '_blank', 'popup,width=420,height=720');
    if (!popup) return Promise.reject(new Error('The browser blocked the sign-in popup'));

    return new Promise((resolve) => {
      const finishSignIn = (redirectUrl: string | null): void => {
        clearInterval(timer);
        window.removeEventListener('message', handleMessage);
        popup.close();
        resolve(redirectUrl);
      };
      const handleMessage = (event: MessageEvent<string>): void => {
        if (event.source === popup && event.origin === window.location.origin) {
          finishSignIn(event.data);
        }
      };
      const timer = setInterval(() => popup.closed && finishSignIn(null), CLOSED_POLL_INTERVAL_MS);
      window.addEventListener('message', handleMessage);
    });
  },
};
