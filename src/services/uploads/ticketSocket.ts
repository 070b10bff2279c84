import { io } from 'socket.io-client';

import type { UploadTransport } from './uploadTransport';

type Dependencies = { apiUrl: string; getSessionToken(accountId: string): string | null };

export function createTicketWatcher({
  apiUrl,
  getSessionToken,
}: Dependencies): UploadTransport['watchTickets'] {
  return (accountId, listener) => {
    // Socket.IO reads a URL's path as a namespace, so a path prefix of the API goes in `path`.
    const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
    const socket = io(origin, {
      path: pathname,
      transports: ['websocket'],
      forceNew: true,
      auth: (sendCredentials) =>
        sendCredentials({ account: accountId, token: getSessionToken(accountId) }),
    });
    socket.on('connect', listener.onConnected);
    socket.on('ticket_changed', ({ ticket }: { ticket: string }) =>
      listener.onTicketChanged(ticket),
    );
    return () => socket.disconnect();
  };
}
