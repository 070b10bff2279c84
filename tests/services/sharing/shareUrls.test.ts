import * as fc from 'fast-check';

import {
  buildFacebookShareUrl,
  buildMailtoUrl,
  buildXShareUrl,
  formatLinkList,
} from '../../../src/services/sharing/shareUrls';

const LINK = 'https://example.com/photos/a@b/1?x=1&y=2#top';
const anyLine = fc.string({ unit: 'grapheme' });

function getParameter(url: string, name: string): string | null {
  return new URL(url).searchParams.get(name);
}

test('lists each title over its link, in order', () => {
  const items = [
    { title: 'Dunes', link: 'https://example.com/1' },
    { title: '', link: 'https://example.com/2' },
    { title: 'No page', link: null },
  ];
  expect(formatLinkList(items)).toBe(
    'Dunes\nhttps://example.com/1\n\nUntitled\nhttps://example.com/2\n\nNo page',
  );
});

test('any subject and body survive a mailto URL and add no other field', () => {
  fc.assert(
    fc.property(anyLine, fc.array(anyLine), (subject, lines) => {
      const url = new URL(buildMailtoUrl(subject, lines.join('\n')));
      expect(Object.fromEntries(url.searchParams)).toEqual({ subject, body: lines.join('\r\n') });
    }),
  );
});

test('a space is percent-encoded, because mail apps show a plus sign as it is', () => {
  expect(buildMailtoUrl('a b', '1+1')).toBe('mailto:?subject=a%20b&body=1%2B1');
});

test('a line break in the subject becomes a space', () => {
  expect(getParameter(buildMailtoUrl('one\r\ntwo', ''), 'subject')).toBe('one two');
});

test('a title that ends in half an emoji is still encoded', () => {
  expect(getParameter(buildMailtoUrl('📷 \uD83D', ''), 'subject')).toBe('📷 \uFFFD');
});

test('the Facebook URL carries the whole link', () => {
  expect(getParameter(buildFacebookShareUrl(LINK), 'u')).toBe(LINK);
});

test('the X URL carries the title and the whole link', () => {
  const { searchParams } = new URL(buildXShareUrl('Fish & chips #1', LINK));
  expect(Object.fromEntries(searchParams)).toEqual({ text: 'Fish & chips #1', url: LINK });
});
