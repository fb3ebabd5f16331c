import { useState, type ReactElement } from 'react';
import type { DelayCategory } from '../../../domain/vocabulary';
import { Button } from '../Button';
import { CanItRun } from './CanItRun';
import { ReasonTiles } from './ReasonTiles';

export interface PauseReason {
  category: DelayCategory;
  unitDown?: boolean;
}

interface PauseReasonsProps {
  /** The task's unit, if it has one. */
  unitCode: string | undefined;
  onChoose: (reason: PauseReason) => unknown;
}

/** One tap on a reason, and one more for the breakdown of a unit. */
export function PauseReasons({ unitCode, onChoose }: PauseReasonsProps): ReactElement {
  const [brokenDown, setBrokenDown] = useState<string>();
  if (brokenDown) {
    return (
      <>
        <CanItRun
          unitCode={brokenDown}
          onAnswer={(answer) => onChoose({ category: 'breakdown', ...answer })}
        />
        <Button
          kind="plain"
          icon="arrow-back"
          label="Another reason"
          onPress={() => setBrokenDown(undefined)}
        />
      </>
    );
  }
  return (
    <ReasonTiles
      onChoose={(category) =>
        category === 'breakdown' && unitCode ? setBrokenDown(unitCode) : onChoose({ category })
      }
    />
  );
}
