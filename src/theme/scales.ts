import { Platform, type TextStyle } from 'react-native';

export const space = { 4: 4, 8: 8, 12: 12, 16: 16, 20: 20, 24: 24, 32: 32 } as const;
export type Gap = 0 | keyof typeof space;

export const radius = { control: 8, card: 12, chip: 20 } as const;

export const touch = { normal: 48, glove: 64 } as const;

export const lettering = {
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '900', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '900', letterSpacing: -0.3 },
  heading: { fontSize: 19, lineHeight: 25, fontWeight: '800', letterSpacing: -0.1 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  regular: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  smallStrong: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  caps: { fontSize: 12, lineHeight: 16, fontWeight: '800', letterSpacing: 0.7, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export const monospace = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, "Roboto Mono", "Liberation Mono", monospace',
});
