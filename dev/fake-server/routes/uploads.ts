import type { UploadTicket } from '../../../src/services/uploads/uploadTransport';
import { createTicket } from '../../test-support/uploads/fakeUploadServer';
import { defineRoute, RouteError } from '../route';

/** The file itself goes through the device's file transfer, which adds its ticket to `tickets`. */
export function createUploadRoutes(tickets: Map<string, UploadTicket>) {
  return [
    defineRoute('get', '/uploads/{ticket}', ({ id }) => {
      const ticket = tickets.get(id);
      if (!ticket) throw new RouteError(404, 'not_found', 'This upload is unknown.');
      return ticket;
    }),

    defineRoute('delete', '/uploads/{ticket}', ({ id }) => {
      const storedTicket = tickets.get(id);
      const ticket = storedTicket?.state === 'done' ? storedTicket : createTicket(id, 'cancelled');
      tickets.set(id, ticket);
      return ticket;
    }),
  ];
}
