import type { Locator, Page } from '@playwright/test';

export type Point = { x: number; y: number };

type Stroke = { from: Point; to: Point };
type GestureOptions = { holdMs?: number; stepCount?: number };

const DEFAULT_STEP_COUNT = 12;
const FRAME_INTERVAL_MS = 16;
const LONG_PRESS_MS = 800;
const PINCH_START_RADIUS = 30;
const SWIPE_FRACTION = 0.7;

const SWIPE_VECTORS = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
};

function interpolateStroke({ from, to }: Stroke, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

function offsetPoint(point: Point, x: number, y: number): Point {
  return { x: point.x + x, y: point.y + y };
}

/**
 * Moves one finger per stroke through the DevTools protocol; Playwright itself can only tap. Each
 * event carries its intended time, so a gesture's velocity does not depend on the machine's load.
 */
async function performStrokes(page: Page, strokes: Stroke[], options: GestureOptions = {}) {
  const { holdMs = 0, stepCount = DEFAULT_STEP_COUNT } = options;
  const session = await page.context().newCDPSession(page);
  const startTimeMs = Date.now();
  const getTimestamp = (elapsedMs: number) => (startTimeMs + elapsedMs) / 1000;
  const getTouchPoints = (fraction: number) =>
    strokes.map((stroke, id) => ({ id, ...interpolateStroke(stroke, fraction) }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
    timestamp: getTimestamp(0),
  });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= stepCount; step += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / stepCount),
      timestamp: getTimestamp(holdMs + step * FRAME_INTERVAL_MS),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: getTimestamp(holdMs + stepCount * FRAME_INTERVAL_MS),
  });
  await session.detach();
}

async function measureTarget(target: Locator) {
  await target.waitFor();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} has no bounding box.`);
  return { ...box, center: { x: box.x + box.width / 2, y: box.y + box.height / 2 } };
}

/** Drags one finger from the centre of `target` by `offset`, after resting for `holdMs`. */
export async function dragBy(target: Locator, offset: Point, options?: GestureOptions) {
  const { center } = await measureTarget(target);
  const stroke = { from: center, to: offsetPoint(center, offset.x, offset.y) };
  await performStrokes(target.page(), [stroke], options);
}

/** Swipes across most of `target`, through its centre. */
export async function swipe(target: Locator, direction: keyof typeof SWIPE_VECTORS) {
  const { center, width, height } = await measureTarget(target);
  const x = (SWIPE_VECTORS[direction].x * width * SWIPE_FRACTION) / 2;
  const y = (SWIPE_VECTORS[direction].y * height * SWIPE_FRACTION) / 2;
  const stroke = { from: offsetPoint(center, -x, -y), to: offsetPoint(center, x, y) };
  await performStrokes(target.page(), [stroke]);
}

/** Multiplies the distance between two fingers by `scale`, about the centre of `target`. */
export async function pinch(target: Locator, scale: number) {
  const { center } = await measureTarget(target);
  const startRadius = PINCH_START_RADIUS / Math.min(scale, 1);
  const strokes = [-1, 1].map((sign) => ({
    from: offsetPoint(center, sign * startRadius, 0),
    to: offsetPoint(center, sign * startRadius * scale, 0),
  }));
  await performStrokes(target.page(), strokes);
}

export async function longPress(target: Locator) {
  // A trial tap waits until the target is stable and not covered, without touching it.
  await target.tap({ trial: true });
  await dragBy(target, { x: 0, y: 0 }, { holdMs: LONG_PRESS_MS, stepCount: 0 });
}

export async function doubleTap(target: Locator) {
  const { center } = await measureTarget(target);
  await target.page().touchscreen.tap(center.x, center.y);
  await target.page().touchscreen.tap(center.x, center.y);
}
