import { filterByName } from '../../src/utils/filterByName';

const NAMES = ['São Paulo 2024', 'Paris at night', '東京', 'C++ (meet-up)'];

test.each([
  ['', NAMES],
  ['sao', ['São Paulo 2024']],
  ['NIGHT paris', ['Paris at night']],
  ['京', ['東京']],
  ['++ (', ['C++ (meet-up)']],
  ['oslo', []],
])('the filter %j keeps %j', (filterText, expectedNames) => {
  expect(filterByName(NAMES, filterText, (name) => name)).toEqual(expectedNames);
});
