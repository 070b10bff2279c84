import { normalizeSearchText, normalizeTypedText } from '../../src/utils/typedText';

test.each([
  ['  golden \n gate\u00a0', 'golden gate'],
  ['#sunset #sea#sky', 'sunset sea sky'],
  ['C# conference', 'C# conference'],
  ['“New York” -snow', '"New York" -snow'],
  ['\u200eSa\u0303o Paulo\u200b', 'São Paulo'],
  [' # ', ''],
])('the search text %j becomes %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test.each(['🧑\u200d🎨', 'عکس\u200cها'])('%j keeps its joiner', (text) => {
  expect(normalizeTypedText(text)).toBe(text);
});
