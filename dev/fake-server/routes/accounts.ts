import { getSessionToken } from '../data';
import { buildAccount } from '../records';
import { defineRoute } from '../route';

export const accountRoutes = [
  defineRoute('post', '/accounts/link/start', ({ body }) => ({
    authorizeUrl: `https://sign-in.test/${body.service}`,
    linkSecret: body.service,
  })),

  // The authorisation code is the display name of the account that signs in.
  defineRoute('post', '/accounts/link/complete', ({ body, data }) => {
    const service = data.services.find((item) => item.service === body.linkSecret)?.service;
    const account = buildAccount({ displayName: body.authorizationCode, service });
    const otherAccounts = data.accounts.filter(({ id }) => id !== account.id);
    const alreadyLinked = otherAccounts.length < data.accounts.length;
    data.accounts = [...otherAccounts, account];
    return { account, sessionToken: getSessionToken(account.id), alreadyLinked };
  }),

  defineRoute('get', '/accounts', ({ account }) => ({ items: account ? [account] : [] })),

  defineRoute('delete', '/accounts/{id}', ({ data, id }) => {
    data.accounts = data.accounts.filter((account) => account.id !== id);
  }),
];
