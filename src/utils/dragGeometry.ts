import { clampValue } from './zoomGeometry';

/** Distances are in points and velocities in points per second. */
const VERTICAL_DISTANCE_THRESHOLD = 100;
const VERTICAL_VELOCITY_THRESHOLD = 200;
const FULL_DISMISS_DISTANCE = 300;
const MIN_DISMISS_SCALE = 0.75;

/** A release counts as having travelled on at its velocity for this long. */
const PROJECTION_SECONDS = 0.2;
const PAGE_TURN_FRACTION = 0.3;
const FULL_SWIPE_FRACTION = 0.6;
const FULL_SWIPE_VELOCITY = 300;
const END_RESISTANCE = 0.3;

export type HorizontalRelease = {
  translation: number;
  /** The part of `translation` left over after panning a zoomed photo to its edge. */
  overflow: number;
  velocity: number;
  pageWidth: number;
};

/**
 * Returns the page step that a release asks for. A zoomed photo turns when it is dragged past its
 * edge, or by one fast swipe across most of the page.
 */
export function getPageStep(release: HorizontalRelease): -1 | 0 | 1 {
  'worklet';
  const { translation, overflow, velocity, pageWidth } = release;
  const direction = Math.sign(translation);
  const projectedOverflow = (overflow + velocity * PROJECTION_SECONDS) * direction;
  const isPastEdge = overflow !== 0 && projectedOverflow > pageWidth * PAGE_TURN_FRACTION;
  const isFullSwipe =
    Math.abs(translation) > pageWidth * FULL_SWIPE_FRACTION &&
    velocity * direction > FULL_SWIPE_VELOCITY;
  if (!isPastEdge && !isFullSwipe) return 0;
  return direction < 0 ? 1 : -1;
}

/** Damps the part of `position`, in pages, that lies before the first page or after the last. */
export function dampPosition(position: number, lastIndex: number): number {
  'worklet';
  const clampedPosition = clampValue(position, 0, lastIndex);
  return clampedPosition + (position - clampedPosition) * END_RESISTANCE;
}

/** Classifies a vertical release. Moving back towards the start cancels it. */
export function getVerticalSwipe(translation: number, velocity: number): 'up' | 'down' | null {
  'worklet';
  const forwardVelocity = velocity * Math.sign(translation);
  if (forwardVelocity < -VERTICAL_VELOCITY_THRESHOLD) return null;
  const isFarEnough = Math.abs(translation) > VERTICAL_DISTANCE_THRESHOLD;
  if (!isFarEnough && forwardVelocity <= VERTICAL_VELOCITY_THRESHOLD) return null;
  return translation > 0 ? 'down' : 'up';
}

/** Maps a downward drag to the range 0 to 1. */
export function getDismissProgress(dragY: number): number {
  'worklet';
  return clampValue(dragY / FULL_DISMISS_DISTANCE, 0, 1);
}

export function getDismissScale(dragY: number): number {
  'worklet';
  return 1 - (1 - MIN_DISMISS_SCALE) * getDismissProgress(dragY);
}
