import { SKINS } from '@/theme/skins';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(SKINS)('every word in the $id skin keeps a contrast of 4.5', ({ paper, stage, envelope, seal }) => {
  const pairs = [
    [envelope.ink, envelope.paper],
    ...Object.values(paper).flatMap(({ sheet, ink, faded, accent }) =>
      [ink, faded, accent].map((color) => [color, sheet]),
    ),
    ...Object.values(stage).flatMap(({ ground, light, ink, faded }) =>
      [ink, faded].flatMap((color) => [
        [color, ground],
        [color, light],
      ]),
    ),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  expect(contrast([seal.ring, envelope.paper])).toBeGreaterThanOrEqual(3);
});

test('one skin is free, at least three are Pro, and no two share a part', () => {
  expect(SKINS.filter((skin) => !skin.pro)).toHaveLength(1);
  expect(SKINS.filter((skin) => skin.pro).length).toBeGreaterThanOrEqual(3);
  const parts = SKINS.flatMap(({ paper, stage, envelope, seal }) => [
    paper.light.sheet,
    stage.light.ground,
    envelope.paper,
    envelope.liner.motif,
    seal.wax,
    seal.emblem.solids,
  ]);
  expect(new Set(parts).size).toBe(parts.length);
});
