import { useCallback } from 'react';
import type { Preferences } from '../services/device/Preferences';
import { useDevice } from './useDevice';
import { useSelection } from './useSelection';

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferences } = useDevice();
  return [
    useSelection(preferences.values, (values) => values[name]),
    useCallback((value) => preferences.set(name, value), [preferences, name]),
  ];
}
