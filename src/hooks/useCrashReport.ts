import { useCallback } from 'react';
import { useDevice } from './useDevice';

export function useCrashReport(): (error: unknown, context: string) => void {
  const { crashReporter } = useDevice().context;
  return useCallback((error, context) => crashReporter.report(error, context), [crashReporter]);
}
