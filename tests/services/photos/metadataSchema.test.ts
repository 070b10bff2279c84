import {
  EMPTY_METADATA,
  metadataSchema,
  toMetadataInput,
  type Metadata,
} from '../../../src/services/photos/metadataSchema';

function listMessages(overrides: Partial<Metadata>): string[] {
  const result = metadataSchema.safeParse(toMetadataInput({ ...EMPTY_METADATA, ...overrides }));
  return result.error?.issues.map((issue) => issue.message) ?? [];
}

function buildTags(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `tag ${index}`);
}

test.each<[string, Partial<Metadata>]>([
  ['a title of 255 emoji', { title: '📷'.repeat(255) }],
  ['a tag of 64 characters', { tags: ['a'.repeat(64)] }],
  ['75 tags', { tags: buildTags(75) }],
  ['a pin at the limits', { location: { mode: 'manual', lat: -90, lon: 180 } }],
])('accepts %s', (_, overrides) => {
  expect(listMessages(overrides)).toEqual([]);
});

test.each<[string, Partial<Metadata>]>([
  ['up to 255 characters', { title: 'a'.repeat(256) }],
  ['up to 10,000 characters', { caption: 'a'.repeat(10_001) }],
  ['up to 64 characters', { tags: ['a'.repeat(65)] }],
  ['up to 75 tags', { tags: buildTags(76) }],
  ['between −90 and 90', { location: { mode: 'manual', lat: 90.1, lon: 0 } }],
  ['between −180 and 180', { location: { mode: 'manual', lat: 0, lon: -180.1 } }],
])('refuses a value that is not %s', (expectedText, overrides) => {
  expect(listMessages(overrides)).toEqual([expect.stringContaining(expectedText)]);
});

test('includes a tag that is typed but not yet a chip', () => {
  const input = { ...EMPTY_METADATA, tags: { chips: ['bridge'], text: 'New York' } };

  expect(metadataSchema.parse(input).tags).toEqual(['bridge', 'New York']);
});
