import * as fc from 'fast-check';

import { isTagInputComplete, mergeTags, parseTags } from '../../../src/services/photos/tags';

const wordArbitrary = fc.string({
  unit: fc.constantFrom(..."abcXYZ09éãßñ東京я📷'-:"),
  minLength: 1,
});
const phraseArbitrary = fc
  .array(wordArbitrary, { minLength: 1, maxLength: 3 })
  .map((words) => words.join(' '));
const tagsArbitrary = fc.uniqueArray(phraseArbitrary, { selector: (tag) => tag.toLowerCase() });
const typedTextArbitrary = fc.string({ unit: fc.constantFrom(...'aB é#＃"“”,;、\n\t') });

describe('parseTags', () => {
  test.each([
    ['New York', ['New York']],
    ['New York, São Paulo,東京', ['New York', 'São Paulo', '東京']],
    ['東京、大阪，京都', ['東京', '大阪', '京都']],
    ['sea; sky\nsand', ['sea', 'sky', 'sand']],
    ['#sunset #GoldenHour#sea', ['sunset', 'GoldenHour', 'sea']],
    ['Ohio River #night', ['Ohio River', 'night']],
    ['paris night "new york"', ['paris', 'night', 'new york']],
    ['“Washington, D.C.”, Ohio River', ['Washington, D.C.', 'Ohio River']],
    ['C#, rock ’n’ roll', ['C#', 'rock ’n’ roll']],
    ['"unclosed quote', ['unclosed quote']],
    ['  many   spaces ,, ', ['many spaces']],
    ['Bridge, bridge, BRIDGE', ['Bridge']],
    ['Sa\u0303o Paulo, São Paulo', ['São Paulo']],
    ['12" vinyl, 7" single', ['12 vinyl', '7 single']],
    ['"Route 66" diner', ['Route 66', 'diner']],
    ['sea\tsky', ['sea', 'sky']],
    ['\u200e#sea \u200b#sky,\ufeff', ['sea', 'sky']],
    [' , # ""', []],
  ])('reads %j as %j', (text, expectedTags) => {
    expect(parseTags(text)).toEqual(expectedTags);
  });

  test.each([
    ['commas', (tags: string[]) => tags.join(', ')],
    ['line breaks', (tags: string[]) => tags.join('\n')],
    ['quotes', (tags: string[]) => tags.map((tag) => `"${tag}"`).join(' ')],
    ['hashtags', (tags: string[]) => tags.map((tag) => `#${tag}`).join(' ')],
  ])('recovers any tags written with %s', (_, formatTags) => {
    fc.assert(
      fc.property(tagsArbitrary, (tags) => {
        expect(parseTags(formatTags(tags))).toEqual(tags);
      }),
    );
  });

  test('never yields an empty, padded, quoted or #-prefixed tag', () => {
    fc.assert(
      fc.property(typedTextArbitrary, (text) => {
        expect(parseTags(text).filter((tag) => /^$|^[\s#＃]|\s$|["“”\n]/.test(tag))).toEqual([]);
      }),
    );
  });
});

describe('isTagInputComplete', () => {
  test.each([
    ['sea,', true],
    ['東京、', true],
    ['sea, sky, sand', true],
    ['12" vinyl,', true],
    ['New ', false],
    ['"Washington, D.C."', false],
    ['"Washington,', false],
    ['"Washington, D.C.",', true],
  ])('for %j is %s', (text, expected) => {
    expect(isTagInputComplete(text)).toBe(expected);
  });
});

describe('mergeTags', () => {
  test('keeps the spelling of a tag that is already present', () => {
    expect(mergeTags(['New York'], ['new york', 'night'])).toEqual(['New York', 'night']);
  });

  test('keeps tags apart that differ by an accent', () => {
    expect(mergeTags(['rose'], ['rosé'])).toEqual(['rose', 'rosé']);
  });
});
