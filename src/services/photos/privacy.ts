import type { Privacy } from '../../types/api';

/** From the narrowest audience to the widest. */
export const PRIVACY_LEVELS = [
  'private',
  'family',
  'friends',
  'friendsFamily',
  'public',
] as const satisfies Privacy[];

/** Answers to "Who can see this". */
export const PRIVACY_LABELS: Record<Privacy, string> = {
  private: 'Only me',
  family: 'Family',
  friends: 'Friends',
  friendsFamily: 'Friends and family',
  public: 'Everyone',
};
