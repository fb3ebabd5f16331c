import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

/** In a browser only buttons answer the space bar by themselves; radios, switches and tabs should too. */
export function spaceBarProps(press: () => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}
