import {
  dampPosition,
  getDismissScale,
  getPageStep,
  getVerticalSwipe,
} from '../../src/utils/dragGeometry';

test.each([
  ['a slow drag left over half the page', -200, -200, 0, 1],
  ['a slow drag right over half the page', 200, 200, 0, -1],
  ['a short flick', -40, -40, -900, 1],
  ['a short slow drag', -60, -60, -50, 0],
  ['a long drag that is flicked back', -200, -200, 900, 0],
  ['a flick that only pans a zoomed photo', -120, 0, -2000, 0],
  ['a long slow pan of a zoomed photo', -300, 0, -50, 0],
  ['a drag past the edge of a zoomed photo', -230, -150, 0, 1],
  ['a fast swipe across a zoomed photo', -300, 0, -900, 1],
])('%s gives the expected page step', (...row) => {
  const [, translation, overflow, velocity, expectedStep] = row;
  expect(getPageStep({ translation, overflow, velocity, pageWidth: 400 })).toBe(expectedStep);
});

test.each([
  [101, 0, 'down'],
  [100, 0, null],
  [20, 201, 'down'],
  [20, 200, null],
  [250, -600, null],
  [-101, 0, 'up'],
  [-20, -201, 'up'],
  [0, 0, null],
])('a vertical release at %d points and %d points/s is %s', (translation, velocity, expected) => {
  expect(getVerticalSwipe(translation, velocity)).toBe(expected);
});

test('the position is damped only beyond the first and last pages', () => {
  expect([-1, 1.5, 4].map((position) => dampPosition(position, 3))).toEqual([-0.3, 1.5, 3.3]);
});

test('a dismissal drag shrinks the photo to three quarters at most', () => {
  expect([-50, 0, 150, 2000].map(getDismissScale)).toEqual([1, 1, 0.875, 0.75]);
});
