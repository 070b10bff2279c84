import type { Account } from '../../types/api';

type Identity = Pick<Account, 'service' | 'remoteUserId'>;

/** An identity outlives an account id: the server issues a new id once it has lost the old one. */
export function isSameIdentity(first: Identity, second: Identity): boolean {
  return first.service === second.service && first.remoteUserId === second.remoteUserId;
}
