import { z } from 'zod';

import type { Account, Album, Photo } from '../../types/api';
import { isSameIdentity } from '../accounts/identity';
import { reportedPrivacySchema, serviceIdSchema } from '../storage/apiEnums';

const commonSchema = z.object({
  /** The API's id, which is made of `service` and `remoteId`. */
  id: z.string(),
  service: serviceIdSchema,
  remoteId: z.string(),
  title: z.string(),
  link: z.string().nullable(),
  ownerId: z.string(),
  ownerName: z.string(),
  /** The account that marked it. `remoteUserId` finds that account again after it is relinked. */
  account: z.object({ id: z.string(), remoteUserId: z.string() }).nullable(),
  thumbUrl: z.string().nullable(),
  /** The saved copy of `thumbUrl`; null until it has been downloaded. */
  thumbnailPath: z.string().nullable(),
  position: z.number(),
  addedAt: z.string(),
});

export const stackItemSchema = z.discriminatedUnion('kind', [
  commonSchema.extend({
    kind: z.literal('photo'),
    privacy: reportedPrivacySchema,
    largeUrl: z.string(),
    width: z.number().nullable(),
    height: z.number().nullable(),
    takenAt: z.string().nullable(),
    isOwn: z.boolean(),
  }),
  commonSchema.extend({
    kind: z.literal('album'),
    privacy: reportedPrivacySchema.nullable(),
    count: z.number().nullable(),
  }),
]);

export type StackItem = z.infer<typeof stackItemSchema>;
export type StackPhotoItem = Extract<StackItem, { kind: 'photo' }>;
export type StackItemKind = StackItem['kind'];
export type StackTarget = Photo | Album;

type ItemContext = { account: Account | undefined; position: number; addedAt: string };

export function createStackItem(target: StackTarget, context: ItemContext): StackItem {
  const { account, position, addedAt } = context;
  const common = {
    id: target.id,
    service: target.service,
    remoteId: target.remoteId,
    title: target.title,
    link: target.link,
    ownerId: target.ownerId,
    ownerName: target.ownerName,
    account: account ? { id: account.id, remoteUserId: account.remoteUserId } : null,
    thumbnailPath: null,
    position,
    addedAt,
  };
  if ('coverUrl' in target) {
    const { coverUrl, count, privacy } = target;
    return { ...common, kind: 'album', thumbUrl: coverUrl, count, privacy };
  }
  const { thumbUrl, largeUrl, width, height, takenAt, privacy, isOwn } = target;
  return { ...common, kind: 'photo', thumbUrl, largeUrl, width, height, takenAt, privacy, isOwn };
}

/** Returns the newest linked account that has the identity which marked `item`. */
export function findItemAccount(item: StackItem, accounts: Account[]): Account | undefined {
  if (!item.account) return undefined;
  const identity = { service: item.service, remoteUserId: item.account.remoteUserId };
  return accounts.findLast((account) => isSameIdentity(account, identity));
}

/** Builds the record that the viewer needs. Tags, caption and location come with the details. */
export function toPhoto(
  item: StackPhotoItem,
  { accountId, thumbUrl }: { accountId: string | null; thumbUrl: string | null },
): Photo {
  return {
    accountId,
    id: item.id,
    service: item.service,
    remoteId: item.remoteId,
    ownerId: item.ownerId,
    ownerName: item.ownerName,
    title: item.title,
    link: item.link,
    privacy: item.privacy,
    width: item.width,
    height: item.height,
    takenAt: item.takenAt,
    largeUrl: item.largeUrl,
    thumbUrl: thumbUrl ?? item.largeUrl,
    renditions: [],
    isOwn: item.isOwn && accountId !== null,
    caption: '',
    tags: [],
    takenAtOffset: null,
    addedAt: null,
    lat: null,
    lon: null,
  };
}
