import { hashText } from '../../src/utils/hash';

test.each([
  ['', 0x811c9dc5],
  ['a', 0xe40c292c],
  ['foobar', 0xbf9cf968],
])('%j has the hash of the FNV-1a reference vector', (text, expectedHash) => {
  expect(hashText(text)).toBe(expectedHash);
});
