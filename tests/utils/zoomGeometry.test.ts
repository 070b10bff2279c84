import * as fc from 'fast-check';

import {
  clampZoom,
  fitSize,
  getDoubleTapZoom,
  IDENTITY_ZOOM,
  MAX_ZOOM_SCALE,
  scaleAboutFocal,
} from '../../src/utils/zoomGeometry';

const createNumber = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const anySize = fc.record({ width: createNumber(10, 16000), height: createNumber(10, 16000) });
const anyPoint = fc.record({ x: createNumber(-2000, 2000), y: createNumber(-2000, 2000) });
const anyZoom = fc.tuple(createNumber(1, 4), anyPoint).map(([scale, p]) => ({ scale, ...p }));
const anyLayout = fc
  .tuple(anySize, anySize)
  .map(([image, viewport]) => ({ viewport, content: fitSize(image, viewport) }));

const PHONE_LAYOUT = {
  viewport: { width: 400, height: 800 },
  content: { width: 400, height: 400 },
};

test('a fitted photo touches two sides of the viewport and crosses none', () => {
  fc.assert(
    fc.property(anyLayout, ({ viewport, content }) => {
      const ratio = Math.max(content.width / viewport.width, content.height / viewport.height);
      expect(ratio).toBeCloseTo(1);
    }),
  );
});

test('a pinch keeps the same content under the fingers', () => {
  fc.assert(
    fc.property(anyZoom, createNumber(0.1, 10), anyPoint, anyPoint, (start, factor, from, to) => {
      const zoom = scaleAboutFocal(start, factor, from, to);
      expect((to.x - zoom.x) / zoom.scale).toBeCloseTo((from.x - start.x) / start.scale);
      expect((to.y - zoom.y) / zoom.scale).toBeCloseTo((from.y - start.y) / start.scale);
    }),
  );
});

test.each([
  [0.2, 1],
  [9, MAX_ZOOM_SCALE],
])('a pinch by %d stops at scale %d', (factor, expectedScale) => {
  const centre = { x: 0, y: 0 };
  expect(scaleAboutFocal(IDENTITY_ZOOM, factor, centre, centre).scale).toBe(expectedScale);
});

test('a clamped photo is centred or covers the viewport on each axis', () => {
  fc.assert(
    fc.property(anyZoom, anyLayout, (zoom, layout) => {
      const { scale, x, y } = clampZoom(zoom, layout);
      const { viewport, content } = layout;
      const coversWidth = (content.width * scale) / 2 - Math.abs(x) >= viewport.width / 2 - 1e-6;
      const coversHeight = (content.height * scale) / 2 - Math.abs(y) >= viewport.height / 2 - 1e-6;
      expect(x === 0 || coversWidth).toBe(true);
      expect(y === 0 || coversHeight).toBe(true);
    }),
  );
});

test('a double tap zooms in on the tapped point', () => {
  const zoom = getDoubleTapZoom(IDENTITY_ZOOM, { x: 100, y: 20 }, PHONE_LAYOUT);
  expect(zoom).toEqual({ scale: 2.5, x: -150, y: -30 });
});

test('a double tap on a panorama zooms as far as allowed', () => {
  const layout = { ...PHONE_LAYOUT, content: { width: 400, height: 90 } };
  expect(getDoubleTapZoom(IDENTITY_ZOOM, { x: 0, y: 0 }, layout).scale).toBe(MAX_ZOOM_SCALE);
});

test('a double tap on a zoomed photo zooms out', () => {
  const current = { scale: 1.2, x: 10, y: 0 };
  expect(getDoubleTapZoom(current, { x: 50, y: 50 }, PHONE_LAYOUT)).toEqual(IDENTITY_ZOOM);
});
