import { PALETTES } from './palettes';

const { ink, lamp } = PALETTES.light.band.color;

export const MARK_VIEW_BOX = '0 0 100 100';

/** A helmet, its cap lamp and the beam. The app and its icons are drawn from these paths. */
export const MARK_SHAPES = [
  { d: 'M14 76C14 58 23 44 37 38.5A19 19 0 1 0 63 38.5C77 44 86 58 86 76Z', fill: ink },
  { d: 'M9 80H91a5 5 0 0 1 0 10H9a5 5 0 0 1 0-10Z', fill: ink },
  { d: 'M50 38a14.5 14.5 0 1 0 0 29a14.5 14.5 0 0 0 0-29Z', fill: lamp },
  { d: 'M50 46.5a6 6 0 1 0 0 12a6 6 0 0 0 0-12Z', fill: ink },
  { d: 'M47 31 44 8H56L53 31ZM34 35 19 20 29 12.5 39.5 31.5ZM66 35 81 20 71 12.5 60.5 31.5Z', fill: lamp },
];
