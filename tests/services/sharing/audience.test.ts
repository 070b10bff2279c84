import {
  describeAudience,
  describeRestrictedLinks,
  type SharedLink,
} from '../../../src/services/sharing/audience';

const PUBLIC_ITEM: SharedLink = { title: 'Dunes', link: 'https://example.com', privacy: 'public' };

test('a public item needs no notice', () => {
  expect(describeAudience('public')).toBeNull();
});

test('the notice for a non-public item names who can open it', () => {
  expect(describeAudience('family')).toContain('its owner’s family');
});

test('the notice for an unlisted item says that its link opens it', () => {
  expect(describeAudience('unlisted')).toContain('Anyone who has the link');
});

test('a list of unlisted items needs no notice', () => {
  expect(describeRestrictedLinks([{ ...PUBLIC_ITEM, privacy: 'unlisted' }])).toBeNull();
});

test('a list of public items needs no notice', () => {
  expect(describeRestrictedLinks([PUBLIC_ITEM])).toBeNull();
});

test('counts the items that are known not to be public', () => {
  const levels = ['public', 'private', 'friends', null] as const;
  const items = levels.map((privacy) => ({ ...PUBLIC_ITEM, privacy }));
  expect(describeRestrictedLinks(items)).toMatch(/^2 items are not public/);
});

test('counts the items that have no link', () => {
  expect(describeRestrictedLinks([{ ...PUBLIC_ITEM, link: null }])).toMatch(/^1 item has no web/);
});
