import { Appearance } from 'react-native';

/** Makes what the system draws (pickers, keyboards, scroll bars) match the chosen theme. Null follows the system. */
export function applyToPlatform(scheme: 'light' | 'dark' | null): void {
  Appearance.setColorScheme(scheme ?? 'unspecified');
}
