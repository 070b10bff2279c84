import type { Privacy, ReportedPrivacy } from '../../types/api';
import { formatCount } from '../../utils/formatNumber';
import type { TitledLink } from './shareUrls';

/** `privacy` is null when the service does not report it. */
export type SharedLink = TitledLink & { privacy: ReportedPrivacy | null };

/** The levels at which the link alone does not open an item. */
const AUDIENCES: Record<Exclude<Privacy, 'public'>, string> = {
  friends: 'its owner’s friends',
  family: 'its owner’s family',
  friendsFamily: 'its owner’s friends and family',
  private: 'its owner and people who already have access',
};

/** Says who can open the link of a non-public item. Returns null for a public item. */
export function describeAudience(privacy: ReportedPrivacy | null): string | null {
  if (privacy === 'public') return null;
  if (privacy === 'unlisted') return 'This is unlisted. Anyone who has the link can open it.';
  if (privacy === null) return 'People who open this link see only what they’re allowed to.';
  return `This isn’t public. Only ${AUDIENCES[privacy]} can open the link.`;
}

/** Says how many of `items` a recipient may be unable to open. Returns null when there are none. */
export function describeRestrictedLinks(items: SharedLink[]): string | null {
  const restrictedCount = items.filter(({ privacy }) => privacy && privacy in AUDIENCES).length;
  const unlinkedCount = items.filter(({ link }) => link === null).length;
  const sentences = [
    restrictedCount > 0 &&
      `${formatCount(restrictedCount, 'item is', 'items are')} not public, so only people who already have access can open ${restrictedCount === 1 ? 'it' : 'them'}.`,
    unlinkedCount > 0 &&
      `${formatCount(unlinkedCount, 'item has', 'items have')} no web page and will be listed by title only.`,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
