import { useCallback } from 'react';
import type { Haptic } from '../services/Services';
import { useDevice } from './useDevice';

export function useHaptics(): (haptic: Haptic) => void {
  const { context, preferences } = useDevice();
  return useCallback(
    (haptic) => {
      if (!preferences.values.get().haptics) return;
      context.vibrate(haptic).catch((error: unknown) => context.crashReporter.report(error, 'Haptics'));
    },
    [context, preferences],
  );
}
