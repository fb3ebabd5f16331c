import { useEffect, useEffectEvent } from 'react';
import type { PushTarget } from '../services/Services';
import { useDevice } from './useDevice';

export function useNotificationTap(handler: (target: PushTarget) => void): void {
  const { push } = useDevice().context;
  const onTap = useEffectEvent(handler);
  useEffect(() => push.onOpen((target) => onTap(target)), [push]);
}
