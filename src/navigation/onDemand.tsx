import { createElement, type ComponentType } from 'react';
import { ErrorState } from '../components/feedback/ErrorState';
import { LoadingState } from '../components/feedback/LoadingState';
import { Screen } from '../components/layout/Screen';
import { useDownload } from '../hooks/useDownload';
import type * as plannerScreens from './plannerScreens';

type PlannerScreens = typeof plannerScreens;

const loadScreens = (): Promise<PlannerScreens> => import('./plannerScreens');

/** A screen whose code is fetched when it is first opened. */
export function onDemand<Props extends object>(
  pick: (screens: PlannerScreens) => ComponentType<Props>,
): ComponentType<Props> {
  return function OnDemand(props) {
    const { code, failed, retry } = useDownload(loadScreens);
    if (code) return createElement(pick(code), props);
    if (!failed) return <LoadingState />;
    return (
      <Screen>
        <ErrorState
          title="This screen has not downloaded yet"
          message="It needs signal the first time that it opens. Your changes are safe on this device."
          onRetry={retry}
        />
      </Screen>
    );
  };
}
