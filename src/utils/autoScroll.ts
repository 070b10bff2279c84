import { clampValue } from './zoomGeometry';

/** Distances are in points, and steps in points per frame. */
const STEP_PER_OVERSHOOT = 1 / 3;
const MAX_INITIAL_STEP = 40;
const ACCELERATION_FRAME_COUNT = 60;
const MAX_ACCELERATION = 8;

/**
 * Returns how far a list scrolls in one frame while a dragged row is `overshoot` past its edge.
 * The step grows with `frameCount`, the time spent there, so that a long list can be crossed.
 */
export function getAutoScrollStep(overshoot: number, frameCount: number): number {
  const step = clampValue(overshoot * STEP_PER_OVERSHOOT, -MAX_INITIAL_STEP, MAX_INITIAL_STEP);
  return step * Math.min(1 + frameCount / ACCELERATION_FRAME_COUNT, MAX_ACCELERATION);
}
