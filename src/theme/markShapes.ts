import { PALETTES } from './palettes';

const { ink, lamp } = PALETTES.light.band.color;

export const MARK_VIEW_BOX = '0 0 100 100';

/** A helmet seen from the side, its cap lamp and the beam. The app and its icons are drawn from the same paths. */
export const MARK_SHAPES = [
  { d: 'M66 42 98 22V72L66 52Z', fill: lamp, opacity: 0.35 },
  { d: 'M66 44.5 98 36V58L66 49.5Z', fill: lamp, opacity: 0.9 },
  { d: 'M7 61C7 43 17 31 32 31c7 0 13 2.500 17 7V56h7.500l.5 5Z', fill: ink, opacity: 1 },
  { d: 'M5 64H62a3.500 3.500 0 0 1 0 7H5a3.500 3.500 0 0 1 0-7Z', fill: ink, opacity: 1 },
  {
    d: 'M54 41l7-2a2 2 0 0 1 2.500 2V53a2 2 0 0 1-2.500 2l-7-2a3 3 0 0 1-2-3V44a3 3 0 0 1 2-3Z',
    fill: lamp,
    opacity: 1,
  },
];
