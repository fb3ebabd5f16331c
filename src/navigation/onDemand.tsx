import { createElement, useEffect, useState, type ComponentType } from 'react';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { useCrashReport } from '../hooks/useCrashReport';
import type * as plannerScreens from './plannerScreens';

type PlannerScreens = typeof plannerScreens;

let downloaded: PlannerScreens | undefined;

async function download(): Promise<void> {
  downloaded = await import('./plannerScreens');
}

/** A screen whose code is fetched when it is first opened. `React.lazy` would never try again after one failure. */
export function onDemand<Props extends object>(
  pick: (screens: PlannerScreens) => ComponentType<Props>,
): ComponentType<Props> {
  return function OnDemand(props) {
    const report = useCrashReport();
    const [state, setState] = useState<'loading' | 'failed' | 'ready'>(downloaded ? 'ready' : 'loading');

    useEffect(() => {
      if (state !== 'loading') return;
      download().then(
        () => setState('ready'),
        (error: unknown) => {
          report(error, 'Downloading a screen');
          setState('failed');
        },
      );
    }, [state, report]);

    if (downloaded) return createElement(pick(downloaded), props);
    if (state === 'loading') return <LoadingState />;
    return (
      <Screen>
        <ErrorState
          title="This screen has not downloaded yet"
          message="It needs signal the first time that it opens. Your changes are safe on this device."
          onRetry={() => setState('loading')}
        />
      </Screen>
    );
  };
}
