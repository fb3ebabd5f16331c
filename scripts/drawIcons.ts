// Redraws the committed icons from the mark: npx tsx scripts/drawIcons.ts
import { chromium } from '@playwright/test';
import { MARK_SHAPES, MARK_VIEW_BOX } from '../src/theme/markShapes';
import { PALETTES } from '../src/theme/palettes';
import { chromiumOptions } from '../test/support/chromium';

interface Picture {
  path: string;
  pixels: number;
  /** The mark's width, as a percentage of the picture's. */
  markPct: number;
  ground?: 'square' | 'rounded';
  /** Android colours these itself, from their outline. */
  silhouette?: boolean;
}

const PICTURES: Picture[] = [
  { path: 'assets/icon.png', pixels: 1024, markPct: 66, ground: 'square' },
  { path: 'assets/adaptive-icon.png', pixels: 1024, markPct: 46 },
  { path: 'assets/monochrome-icon.png', pixels: 1024, markPct: 46, silhouette: true },
  { path: 'assets/notification-icon.png', pixels: 96, markPct: 92, silhouette: true },
  { path: 'assets/splash.png', pixels: 1024, markPct: 76 },
  { path: 'assets/favicon.png', pixels: 96, markPct: 78, ground: 'rounded' },
  { path: 'public/icon-192.png', pixels: 192, markPct: 62, ground: 'square' },
  { path: 'public/icon-512.png', pixels: 512, markPct: 62, ground: 'square' },
];

function svgOf({ pixels, markPct, ground, silhouette }: Picture): string {
  const margin = (100 - markPct) / 2;
  const paths = MARK_SHAPES.map(({ d, fill }) => `<path d="${d}" fill="${silhouette ? 'white' : fill}"/>`);
  return `<svg width="${pixels}" height="${pixels}" viewBox="0 0 100 100" style="position: fixed; inset: 0">
    ${ground ? `<rect width="100" height="100" rx="${ground === 'rounded' ? 22 : 0}" fill="${PALETTES.light.page.color.band}"/>` : ''}
    <svg x="${margin}" y="${margin}" width="${markPct}" height="${markPct}" viewBox="${MARK_VIEW_BOX}">${paths.join('')}</svg>
  </svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage();
    for (const picture of PICTURES) {
      await page.setViewportSize({ width: picture.pixels, height: picture.pixels });
      await page.setContent(svgOf(picture));
      await page.screenshot({ path: picture.path, omitBackground: picture.ground !== 'square' });
    }
  } finally {
    await browser.close();
  }
}

void drawIcons();
