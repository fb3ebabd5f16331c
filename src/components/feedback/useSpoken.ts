import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read a failure out when it appears, since iOS has no live regions. */
export function useSpoken(failure: string | undefined): void {
  useEffect(() => {
    if (failure && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(failure);
  }, [failure]);
}
