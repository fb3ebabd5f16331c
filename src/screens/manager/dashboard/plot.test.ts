import { expect, it } from 'vitest';
import { axisTop, linePath, runsOf } from './plot';

it.each([
  [0, 2],
  [3, 4],
  [17.4, 20],
  [250, 300],
  [3100, 4000],
  [20_000, 20_000],
])('gives values up to %d an axis up to %d', (most, top) => {
  expect(axisTop([null, most, 0])).toBe(top);
});

it('leaves a gap for a shift with no figure', () => {
  const path = linePath(runsOf([4, 5, null, 7], 1), { x: (index) => index, y: (value) => value });
  expect(path).toBe('M0.0 4.0L1.0 5.0h0M3.0 7.0h0');
});

it('keeps the best and worst shift when several share a point', () => {
  expect(runsOf([50, 0, 60, 900, null, 70], 4)).toEqual([
    [
      { index: 1.5, low: 0, median: 55, high: 900 },
      { index: 4.5, low: 70, median: 70, high: 70 },
    ],
  ]);
});
