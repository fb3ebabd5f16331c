import { createContext, use, useLayoutEffect } from 'react';
import { useAskBeforeUnload } from './useAskBeforeUnload';

/** Counts one more unsaved form on the screen, until the function that it returns is called. */
export const UnsavedContext = createContext<(() => () => void) | null>(null);

/** While a form is dirty, leaving its screen asks first. */
export function useUnsaved(dirty: boolean | undefined): void {
  const count = use(UnsavedContext);
  // Before the next event, or a Back straight after the first keystroke would find the screen unguarded.
  useLayoutEffect(() => (dirty ? count?.() : undefined), [dirty, count]);
  useAskBeforeUnload(dirty);
}
