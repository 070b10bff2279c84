/** Soft hyphen, zero-width space, direction marks, word joiner and byte order mark. */
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/**
 * Composes accents and drops the invisible characters that pasted text carries. The zero-width
 * joiner and non-joiner stay, because emoji and Persian need them.
 */
export function normalizeTypedText(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '').normalize('NFC');
}

/** Also undoes a phone keyboard's curly quotes, and drops the `#` of a hashtag. */
export function normalizeSearchText(text: string): string {
  return normalizeTypedText(text)
    .replace(/[“”„]/g, '"')
    .replace(/(^|\s)[#＃]\S*/g, (hashtags) => hashtags.replace(/[#＃]/g, ' '))
    .replace(/\s+/g, ' ')
    .trim();
}
