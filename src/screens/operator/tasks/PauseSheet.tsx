import { useState, type ReactElement } from 'react';
import type { Briefing } from '../../../../domain/operator/briefing';
import { startingStep } from '../../../../domain/operator/offeredSteps';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/feedback/Callout';
import { NotSaved } from '../../../components/feedback/NotSaved';
import { TextField } from '../../../components/form/TextField';
import { PauseReasons, type PauseReason } from '../../../components/mine/PauseReasons';
import { Sheet } from '../../../components/sheets/Sheet';
import { useSave } from '../useSave';
import { ArrivedNews } from './ArrivedNews';
import { stepOn } from './changes';

interface PauseSheetProps {
  running: Briefing;
  /** The task to start in the same step. */
  next?: Briefing;
  onClose: () => void;
}

export function PauseSheet({ running, next, onClose }: PauseSheetProps): ReactElement {
  const save = useSave();
  const [note, setNote] = useState('');
  const [outage, setOutage] = useState(next?.outage);
  const [refusal, setRefusal] = useState<string>();

  async function pause(reason: PauseReason): Promise<void> {
    const changes = [stepOn(running.task, { action: 'pause', ...reason, note })];
    if (next) changes.push(stepOn(next.task, startingStep(next.task)));
    const failure = await save(changes);
    setRefusal(failure);
    if (!failure) onClose();
  }

  return (
    <Sheet
      title={next ? 'Switch task' : 'Pause task'}
      subtitle={next ? `To start ${next.title}, choose why ${running.title} is paused.` : running.title}
      dirty={note.trim() !== ''}
      onClose={onClose}
      footer={!!refusal && <NotSaved reason={refusal} />}
    >
      <ArrivedNews taskId={running.task.id} />
      {next && <ArrivedNews taskId={next.task.id} />}
      {outage ? (
        <>
          <Callout tone="brick" {...outage} />
          <Button size="glove" tone="brick" label="Start anyway" onPress={() => setOutage(null)} />
        </>
      ) : (
        <>
          <TextField label="Note (optional)" value={note} onChangeText={setNote} />
          <PauseReasons unitCode={running.unitCode} onChoose={pause} />
        </>
      )}
    </Sheet>
  );
}
