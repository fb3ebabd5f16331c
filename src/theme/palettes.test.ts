import { describe, expect, test } from 'vitest';
import { DRIVE_GRADIENT, PALETTES, signalOf } from './palettes';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [low, high] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (high + 0.05) / (low + 0.05);
}

function pairsBelow(least, marks, grounds) {
  return marks.flatMap((mark) =>
    grounds.filter((ground) => !(contrast(mark, ground) >= least)).map((ground) => `${mark} on ${ground}`),
  );
}

test('the contrast formula gives the published ratios', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
});

test('the word on an amber badge reads at 4.5', () => {
  const { solid, onSolid } = signalOf(PALETTES.light.page, 'ochre');
  expect(pairsBelow(4.5, [onSolid], [solid])).toEqual([]);
});

describe.each([
  ['the light page', PALETTES.light.page, []],
  ['the dark page', PALETTES.dark.page, []],
  ['the light theme’s band', PALETTES.light.band, DRIVE_GRADIENT],
  ['the dark theme’s band', PALETTES.dark.band, DRIVE_GRADIENT],
])('on %s', (_name, { color, tone }, moreGrounds) => {
  const tones = Object.values(tone);
  const plain = [color.page, color.surface, color.well];

  test('ink and every tone read at 4.5 on every ground and tint', () => {
    const texts = [color.ink, color.inkSoft, ...tones.map(({ solid }) => solid)];
    expect(pairsBelow(4.5, texts, [...plain, ...moreGrounds, ...tones.map(({ tint }) => tint)])).toEqual([]);
  });

  test('a filled button’s label reads at 4.5', () => {
    expect(tones.flatMap(({ solid, onSolid }) => pairsBelow(4.5, [onSolid], [solid]))).toEqual([]);
  });

  test('the edge of a control shows at 3', () => {
    expect(pairsBelow(3, [color.outline], plain)).toEqual([]);
  });
});
