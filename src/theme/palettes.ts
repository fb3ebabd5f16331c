export type Tone = 'brand' | 'neutral' | 'brick' | 'ochre' | 'moss' | 'teal';

interface ToneColors {
  /** A fill, and also safe as text on any ground of its theme. */
  solid: string;
  onSolid: string;
  tint: string;
}

export interface Theme {
  dark: boolean;
  color: {
    page: string;
    /** Cards, sheets and the tab bar. */
    surface: string;
    /** Inputs and tracks. */
    well: string;
    /** Hairlines. */
    rule: string;
    /** The edge of a control. */
    outline: string;
    ink: string;
    inkSoft: string;
    /** The header and hero, dark in both themes. */
    band: string;
    lamp: string;
    scrim: string;
  };
  tone: Record<Tone, ToneColors>;
  shadow: string;
}

const LAMP = '#f2b544';

const light: Theme = {
  dark: false,
  color: {
    page: '#f8f2e9',
    surface: '#ffffff',
    well: '#f3ece1',
    rule: '#e5d8c5',
    outline: '#94806a',
    ink: '#291d13',
    inkSoft: '#665442',
    band: '#362315',
    lamp: LAMP,
    scrim: 'rgba(28, 17, 8, 0.6)',
  },
  tone: {
    brand: { solid: '#96561a', onSolid: '#ffffff', tint: '#f9ecda' },
    neutral: { solid: '#5e4e3e', onSolid: '#ffffff', tint: '#f0e9de' },
    brick: { solid: '#ab2a1f', onSolid: '#ffffff', tint: '#fceae7' },
    ochre: { solid: '#805a00', onSolid: '#ffffff', tint: '#fdf0cf' },
    moss: { solid: '#3a682a', onSolid: '#ffffff', tint: '#eaf3e1' },
    teal: { solid: '#1f666c', onSolid: '#ffffff', tint: '#e1f0f0' },
  },
  shadow: '0 1px 3px rgba(54, 35, 21, 0.08)',
};

const dark: Theme = {
  dark: true,
  color: {
    page: '#0e0d0c',
    surface: '#1a1917',
    well: '#262421',
    rule: '#33302c',
    outline: '#7d766c',
    ink: '#f5f2ed',
    inkSoft: '#b0a99f',
    band: '#1f160c',
    lamp: LAMP,
    scrim: 'rgba(0, 0, 0, 0.72)',
  },
  tone: {
    brand: { solid: LAMP, onSolid: '#1a1206', tint: '#33280f' },
    neutral: { solid: '#c4bdb3', onSolid: '#141210', tint: '#2c2a26' },
    brick: { solid: '#ff8f82', onSolid: '#230a07', tint: '#3d1b16' },
    ochre: { solid: '#f5a95c', onSolid: '#211203', tint: '#3a2610' },
    moss: { solid: '#94c87c', onSolid: '#0e1a08', tint: '#1e3016' },
    teal: { solid: '#78c6cc', onSolid: '#06191b', tint: '#132e30' },
  },
  shadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
};

const lightBand: Theme = {
  ...dark,
  color: {
    ...dark.color,
    page: light.color.band,
    band: light.color.band,
    surface: '#45301f',
    well: '#4d3725',
    rule: '#5a4330',
    outline: '#a38c75',
    ink: '#fffaf2',
    inkSoft: '#d9c8b4',
  },
  tone: {
    ...dark.tone,
    brand: { ...dark.tone.brand, tint: '#54391a' },
    brick: { ...dark.tone.brick, solid: '#ffa398', tint: '#6e271c' },
    ochre: { ...dark.tone.ochre, solid: '#ffbd78', tint: '#5f3c0e' },
    moss: { ...dark.tone.moss, tint: '#34461f' },
    teal: { ...dark.tone.teal, tint: '#244546' },
    neutral: { solid: '#e8dac8', onSolid: light.color.ink, tint: '#4d3725' },
  },
};

const darkBand: Theme = {
  ...dark,
  color: { ...dark.color, page: dark.color.band, surface: '#2b2115', well: '#2b2115', rule: '#403323' },
};

/** Each scheme has a theme for the page and one for whatever sits on the dark band. */
export const PALETTES = {
  light: { page: light, band: lightBand },
  dark: { page: dark, band: darkBand },
};

const AMBER = { solid: '#e09a10', onSolid: light.color.ink };

/** A tone as a block of colour. Ochre that is dark enough for text on white would read as brown from afar. */
export function signalOf(theme: Theme, tone: Tone): Omit<ToneColors, 'tint'> {
  return tone === 'ochre' && !theme.dark ? AMBER : theme.tone[tone];
}

/** Behind the sign-in form: lamplight fading down a drive. */
export const DRIVE_GRADIENT = ['#24170d', '#1a1009', '#0e0905'] as const;
export const DRIVE_GLOW = 'rgba(200, 108, 32, 0.075)';
