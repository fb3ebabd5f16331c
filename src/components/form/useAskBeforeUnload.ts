import { useEffect } from 'react';
import { Platform } from 'react-native';

/** While a form is dirty, the browser asks before its tab is reloaded or closed. */
export function useAskBeforeUnload(dirty: boolean | undefined): void {
  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return undefined;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);
}
