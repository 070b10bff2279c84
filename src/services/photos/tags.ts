import { normalizeTypedText } from '../../utils/typedText';

/** Straight, typographic, German and French quotes, and CJK corner brackets. */
const QUOTES = '"“”„«»「」';
const SEPARATORS = ',;\\n\\r\\t，、；،';
/** After a digit, a quote is an inch mark: `12" vinyl`. */
const OPENING_QUOTE = `(?<!\\d)[${QUOTES}]`;
const OPENING_QUOTE_PATTERN = new RegExp(OPENING_QUOTE);
const QUOTED_TAG_PATTERN = new RegExp(`${OPENING_QUOTE}([^${QUOTES}]*)[${QUOTES}]`, 'g');
const QUOTE_PATTERN = new RegExp(`[${QUOTES}]`, 'g');
const SEPARATOR_PATTERN = new RegExp(`[${SEPARATORS}]`);
const HASHTAG_START_PATTERN = /\s(?=[#＃])/;

/**
 * Splits typed or pasted text into tags. Commas, semicolons, tabs, line breaks and a `#` that
 * starts a word separate tags. Spaces do not, except in Flickr's form: `paris "new york"`.
 */
export function parseTags(text: string): string[] {
  // With one capture group, `split` alternates unquoted and quoted parts.
  const parts = normalizeTypedText(text).split(QUOTED_TAG_PATTERN);
  const isSpaceSeparated = parts.length > 1 && !SEPARATOR_PATTERN.test(getUnquotedText(text));
  const tags = parts.flatMap((part, index) => {
    if (index % 2 === 1) return [part];
    return isSpaceSeparated
      ? part.split(/\s+/)
      : part.split(SEPARATOR_PATTERN).flatMap(splitHashtags);
  });
  return mergeTags(
    [],
    tags.map(cleanTag).filter((tag) => tag !== ''),
  );
}

/** Whether `text` has a separator outside quotes and no open quote, so that it can become chips. */
export function isTagInputComplete(text: string): boolean {
  const unquotedText = getUnquotedText(text);
  return SEPARATOR_PATTERN.test(unquotedText) && !OPENING_QUOTE_PATTERN.test(unquotedText);
}

/** Appends each of `addedTags` that is not yet present in any letter case. */
export function mergeTags(tags: string[], addedTags: string[]): string[] {
  const keys = new Set(tags.map(getTagKey));
  const mergedTags = [...tags];
  for (const tag of addedTags) {
    if (keys.has(getTagKey(tag))) continue;
    keys.add(getTagKey(tag));
    mergedTags.push(tag);
  }
  return mergedTags;
}

export function areTagsEqual(first: string[], second: string[]): boolean {
  return first.length === second.length && first.every((tag, index) => tag === second[index]);
}

function getUnquotedText(text: string): string {
  return text.replace(QUOTED_TAG_PATTERN, '');
}

function getTagKey(tag: string): string {
  return tag.normalize('NFC').toLowerCase();
}

/** Splits "#sea#sky #sand" at every `#`, but keeps the one inside "C#". */
function splitHashtags(text: string): string[] {
  return text
    .split(HASHTAG_START_PATTERN)
    .flatMap((part) => (/^\s*[#＃]/.test(part) ? part.split(/[#＃]/) : [part]));
}

/** Drops quotes as well, since Flickr has no escape for them. */
function cleanTag(tag: string): string {
  return tag
    .replace(QUOTE_PATTERN, '')
    .replace(/^[\s#＃]+/, '')
    .replace(/\s+/g, ' ')
    .trim();
}
