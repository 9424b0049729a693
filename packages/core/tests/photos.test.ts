import * as fc from 'fast-check';

import { backdropFor, storedLongSide } from '../src';

test.each([
  ['a 48 MP photo', 8064, 6048, 2048],
  ['a 16:9 photo', 2268, 4032, 2048],
  ['a 2:1 photo', 2560, 1280, 2048],
  ['a small picture', 640, 480, 640],
  ['a long screenshot', 1080, 9000, 9000],
  ['a long screenshot from a sharper screen', 1440, 12_000, 9000],
  ['a panorama', 16_000, 4000, 4320],
  ['a screenshot past the area', 1080, 20_000, 14_907],
  ['a picture of unknown size', -1, -1, 2048],
])('%s of %i × %i is stored with a long side of %i', (_, width, height, side) => {
  expect(storedLongSide(width, height)).toBe(side);
});

test('no picture is enlarged, or stored past what Android draws', async () => {
  const side = fc.integer({ min: 1, max: 60_000 });
  await fc.assert(
    fc.asyncProperty(side, side, async (width, height) => {
      const stored = storedLongSide(width, height);
      const scale = stored / Math.max(width, height);
      expect(scale).toBeLessThanOrEqual(1);
      expect(stored).toBeLessThanOrEqual(16_384);
      expect(width * height * scale ** 2 * 4).toBeLessThan(50_000_000);
    }),
    { seed: 18 },
  );
});

test.each([
  ['dark lettering', [20, 20, 20, 255, 255, 255, 255, 0], 4, 255, 'light'],
  ['faint white lettering', [255, 255, 255, 30, 0, 0, 0, 0], 4, 255, 'dark'],
  ['grey with alpha in 16 bits', [65_535, 9000, 0, 0], 2, 65_535, 'dark'],
  ['nothing at all', [0, 0, 0, 0], 4, 255, 'light'],
  ['an alpha channel that is unused', [9, 9, 9, 255, 200, 9, 9, 255], 4, 255, null],
  ['no alpha channel', [0, 0, 0], 3, 255, null],
])('the backdrop for %s', (_, samples, channels, full, backdrop) => {
  expect(backdropFor(samples, channels, full)).toBe(backdrop);
});
