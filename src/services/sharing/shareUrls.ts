import { getDisplayTitle } from '../../utils/titles';

/** The length that RFC 9110 asks every URI recipient to support. Mail apps state no limit. */
export const MAX_MAILTO_URL_LENGTH = 8000;

/** In Unicode mode this matches only unpaired surrogates, on which encodeURIComponent throws. */
const UNPAIRED_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

export type TitledLink = { title: string; link: string | null };

function encodeText(text: string): string {
  return encodeURIComponent(text.replace(UNPAIRED_SURROGATE_PATTERN, '\uFFFD'));
}

/** Lists each title over its link, in order. An item without a link keeps its title. */
export function formatLinkList(items: TitledLink[]): string {
  return items
    .map((item) => [getDisplayTitle(item), item.link].filter(Boolean).join('\n'))
    .join('\n\n');
}

/** Builds a `mailto:` URL without a recipient. RFC 6068 requires CRLF line breaks in the body. */
export function buildMailtoUrl(subject: string, body: string): string {
  const encodedSubject = encodeText(subject.replace(/[\r\n]+/g, ' '));
  const encodedBody = encodeText(body.replace(/\r\n|\r|\n/g, '\r\n'));
  return `mailto:?subject=${encodedSubject}&body=${encodedBody}`;
}

export function buildFacebookShareUrl(link: string): string {
  return `https://www.facebook.com/sharer/sharer.php?u=${encodeText(link)}`;
}

export function buildXShareUrl(title: string, link: string): string {
  return `https://x.com/intent/tweet?text=${encodeText(title)}&url=${encodeText(link)}`;
}
