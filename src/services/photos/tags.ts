/** Straight, typographic, German and French quotes, and CJK corner brackets. */
const QUOTES = '"“”„«»「」';
const SEPARATORS = ',;\\n\\r，、；،';
const QUOTED_TAG_PATTERN = new RegExp(`[${QUOTES}]([^${QUOTES}]*)[${QUOTES}]`);
const QUOTE_PATTERN = new RegExp(`[${QUOTES}]`, 'g');
const SEPARATOR_PATTERN = new RegExp(`[${SEPARATORS}]`);
const TRAILING_SEPARATOR_PATTERN = new RegExp(`[${SEPARATORS}]\\s*$`);
const HASHTAG_START_PATTERN = /\s(?=[#＃])/;

/**
 * Splits typed or pasted text into tags. Commas, semicolons, line breaks and a `#` that starts a
 * word separate tags. Spaces do not, unless the text uses Flickr's form: `paris "new york"`.
 */
export function parseTags(text: string): string[] {
  // With one capture group, `split` alternates unquoted and quoted parts.
  const parts = text.normalize('NFC').split(QUOTED_TAG_PATTERN);
  const unquotedText = parts.filter((_, index) => index % 2 === 0).join('');
  const isSpaceSeparated = parts.length > 1 && !SEPARATOR_PATTERN.test(unquotedText);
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

/** Whether `text` ends with a separator outside quotes, so that its tags can become chips. */
export function isTagInputComplete(text: string): boolean {
  const quoteCount = text.match(QUOTE_PATTERN)?.length ?? 0;
  return quoteCount % 2 === 0 && TRAILING_SEPARATOR_PATTERN.test(text);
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
