import { z } from 'zod';

import { MAX_DEGREES } from '../../utils/coordinates';
import { formatNumber } from '../../utils/formatNumber';
import { privacySchema } from '../storage/apiEnums';
import { areTagsEqual, mergeTags, parseTags } from './tags';

export const MAX_TITLE_LENGTH = 255;
const MAX_CAPTION_LENGTH = 10_000;
const MAX_TAG_LENGTH = 64;
const MAX_TAG_COUNT = 75;
const TAG_PREVIEW_LENGTH = 20;

/** Counts code points, as the server does: `length` would count an emoji twice. */
function countCharacters(text: string): number {
  return [...text].length;
}

function buildTextSchema(name: string, maxLength: number) {
  return z
    .string()
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `The ${name} can have up to ${formatNumber(maxLength)} characters.`,
    );
}

function buildDegreesSchema(name: string, maxDegrees: number) {
  const message = `${name} must be between −${maxDegrees} and ${maxDegrees}.`;
  return z.number().min(-maxDegrees, message).max(maxDegrees, message);
}

const locationSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.enum(['exif', 'none']) }),
  z.object({
    mode: z.literal('manual'),
    lat: buildDegreesSchema('Latitude', MAX_DEGREES.lat),
    lon: buildDegreesSchema('Longitude', MAX_DEGREES.lon),
  }),
]);

/** `text` is typed but not yet a chip. It counts too, so that saving never drops the last tag. */
const typedTagsSchema = z
  .object({ chips: z.array(z.string()), text: z.string() })
  .transform(({ chips, text }) => mergeTags(chips, parseTags(text)));

function checkTagLimits(tags: string[], context: z.RefinementCtx): void {
  if (tags.length > MAX_TAG_COUNT) {
    context.addIssue(`A photo can have up to ${MAX_TAG_COUNT} tags.`);
  }
  const longTag = tags.find((tag) => countCharacters(tag) > MAX_TAG_LENGTH);
  if (!longTag) return;
  const preview = [...longTag].slice(0, TAG_PREVIEW_LENGTH).join('');
  context.addIssue(`“${preview}…” is too long. A tag can have up to ${MAX_TAG_LENGTH} characters.`);
}

export const metadataSchema = z.object({
  title: buildTextSchema('title', MAX_TITLE_LENGTH),
  caption: buildTextSchema('caption', MAX_CAPTION_LENGTH),
  tags: typedTagsSchema.superRefine(checkTagLimits),
  /** Null until the user chooses: an audience is never assumed. */
  privacy: privacySchema.nullable(),
  albums: z.array(z.object({ id: z.string(), title: z.string() })),
  newAlbumTitles: z.array(buildTextSchema('album name', MAX_TITLE_LENGTH)),
  groups: z.array(z.object({ id: z.string(), name: z.string() })),
  location: locationSchema,
});

/** Tags set elsewhere can exceed the limits. Unchanged, they are not sent and block no other edit. */
export function buildEditSchema(savedTags: string[]): typeof metadataSchema {
  return metadataSchema.extend({
    tags: typedTagsSchema.superRefine((tags, context) => {
      if (!areTagsEqual(tags, savedTags)) checkTagLimits(tags, context);
    }),
  });
}

export type MetadataInput = z.input<typeof metadataSchema>;
export type Metadata = z.output<typeof metadataSchema>;
export type MetadataField = Exclude<keyof Metadata, 'newAlbumTitles'>;
export type AlbumReference = Metadata['albums'][number];
export type GroupReference = Metadata['groups'][number];
export type LocationChoice = Metadata['location'];

export const METADATA_FIELDS: MetadataField[] = [
  'title',
  'caption',
  'tags',
  'privacy',
  'albums',
  'groups',
  'location',
];

export const EMPTY_METADATA: Metadata = {
  title: '',
  caption: '',
  tags: [],
  privacy: null,
  albums: [],
  newAlbumTitles: [],
  groups: [],
  location: { mode: 'exif' },
};

export function toMetadataInput(metadata: Metadata): MetadataInput {
  return { ...metadata, tags: { chips: metadata.tags, text: '' } };
}
