import * as fc from 'fast-check';

import { layOutRows, MIN_TILE_SIZE, TILE_GAP } from '../../src/utils/justifiedRows';

const dimension = fc.option(fc.integer({ min: 0, max: 20_000 }));
const photos = fc.array(fc.record({ width: dimension, height: dimension }), { maxLength: 60 });
const options = fc.record({
  rowWidth: fc.integer({ min: 280, max: 1400 }),
  targetHeight: fc.constantFrom(130, 220),
});
const ROUNDING_TOLERANCE = 0.001;

const landscape = { width: 1500, height: 1000 };

function getRowWidth(row: { tiles: { width: number }[] }) {
  return row.tiles.reduce((total, tile) => total + tile.width + TILE_GAP, -TILE_GAP);
}

test('lays out every photo once, in order', () => {
  fc.assert(
    fc.property(photos, options, (items, rowOptions) => {
      const tiles = layOutRows(items, rowOptions).flatMap((row) => row.tiles);
      expect(tiles.map((tile) => tile.item)).toEqual(items);
    }),
  );
});

test('fills every row but the last exactly', () => {
  fc.assert(
    fc.property(photos, options, (items, rowOptions) => {
      for (const row of layOutRows(items, rowOptions).slice(0, -1)) {
        expect(getRowWidth(row)).toBeCloseTo(rowOptions.rowWidth);
      }
    }),
  );
});

test('makes no tile smaller than the minimum', () => {
  fc.assert(
    fc.property(photos, options, (items, rowOptions) => {
      for (const row of layOutRows(items, rowOptions)) {
        const sides = [row.height, ...row.tiles.map((tile) => tile.width)];
        expect(Math.min(...sides)).toBeGreaterThanOrEqual(MIN_TILE_SIZE);
      }
    }),
  );
});

test('does not stretch a short last row', () => {
  const rows = layOutRows([landscape], { rowWidth: 1000, targetHeight: 220 });

  expect(rows).toEqual([{ height: 220, tiles: [{ item: landscape, width: 330 }] }]);
});

test('treats an unknown size as square', () => {
  const [row] = layOutRows([{ width: null, height: null }], { rowWidth: 390, targetHeight: 130 });

  expect(row?.tiles[0]?.width).toBe(130);
});

describe.each([320, 1366])('20:1, 1:10 and 0×0 photos at width %i', (rowWidth) => {
  const extremes = [
    { width: 20_000, height: 1000 },
    { width: 100, height: 1000 },
    { width: 0, height: 0 },
  ];
  const items = extremes.flatMap((photo) => [photo, landscape, photo, photo]);
  const rows = layOutRows(items, { rowWidth, targetHeight: 130 });

  test('each get a finite tile of at least 48 per side', () => {
    const sides = rows.flatMap((row) => row.tiles.flatMap((tile) => [tile.width, row.height]));

    expect(sides).toHaveLength(items.length * 2);
    expect(sides.every((side) => Number.isFinite(side) && side >= 48)).toBe(true);
  });

  test('overflow no row', () => {
    expect(Math.max(...rows.map(getRowWidth))).toBeLessThan(rowWidth + ROUNDING_TOLERANCE);
  });
});
