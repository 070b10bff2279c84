import { getAutoScrollStep } from '../../src/utils/autoScroll';

test.each([
  ['follows the overshoot', 30, 0, 10],
  ['is negative above the top edge', -30, 0, -10],
  ['doubles after a second at the edge', 30, 60, 20],
  ['has an upper bound', 1000, 10_000, 320],
])('the step %s', (_, overshoot, frameCount, expectedStep) => {
  expect(getAutoScrollStep(overshoot, frameCount)).toBeCloseTo(expectedStep);
});
