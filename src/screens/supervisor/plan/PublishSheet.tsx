import { useState, type ReactElement } from 'react';
import type { PlanWarning } from '../../../../domain/plan/warnings';
import type { Task } from '../../../../domain/records';
import { taskTitle } from '../../../../domain/taskWords';
import { counted, formatNumber } from '../../../../domain/words';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/feedback/Callout';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { toneIcon } from '../../../components/icons';
import { ListRow } from '../../../components/layout/ListRow';
import { PagedRows } from '../../../components/layout/PagedRows';
import { Sheet } from '../../../components/sheets/Sheet';
import { useRecords } from '../../../hooks/useRecords';
import { warningTone } from './TaskRow';
import { TaskSheet } from './TaskSheet';

interface PublishSheetProps {
  warnings: readonly PlanWarning[];
  onPublish: (confirmed: boolean) => unknown;
  onClose: () => void;
}

export function PublishSheet({ warnings, onPublish, onClose }: PublishSheetProps): ReactElement {
  const [fixing, setFixing] = useState<Task>();
  // By what was confirmed, so that a unit that goes down while this is open has to be confirmed too.
  const [accepted, setAccepted] = useState<ReadonlySet<string>>(new Set());
  const blocking = warnings.filter((warning) => warning.blocking).map(({ text }) => text);
  const cleared = blocking.every((text) => accepted.has(text));

  const footer = (
    <>
      {blocking.length > 0 && (
        <SwitchRow
          label={`Confirm ${counted(blocking.length, 'unit')} out of service`}
          description="Your confirmation is logged"
          value={cleared}
          onChange={(confirmed) => setAccepted(new Set(confirmed ? blocking : []))}
        />
      )}
      <Button
        icon="paper-plane"
        label={warnings.length > 0 ? 'Publish anyway' : 'Publish'}
        disabled={!cleared}
        onPress={() => onPublish(blocking.length > 0)}
      />
    </>
  );

  return (
    <Sheet
      title="Before you publish"
      subtitle="Tap a warning to change its task"
      footer={footer}
      onClose={onClose}
    >
      {warnings.length === 0 ? (
        <Callout tone="moss" title="No warnings are left" />
      ) : (
        <PagedRows items={warnings}>
          {(warning) => <WarningRow key={warning.text} warning={warning} onFix={setFixing} />}
        </PagedRows>
      )}
      {fixing && <TaskSheet shiftId={fixing.shiftId} task={fixing} onClose={() => setFixing(undefined)} />}
    </Sheet>
  );
}

function WarningRow({
  warning,
  onFix,
}: {
  warning: PlanWarning;
  onFix: (task?: Task) => void;
}): ReactElement {
  const { task, title } = useRecords((records) => {
    const first = records.get('task', warning.taskIds[0]);
    return { task: first, title: first && taskTitle(records, first) };
  });
  const others = warning.taskIds.length - 1;
  return (
    <ListRow
      icon={toneIcon(warningTone(warning))}
      tone={warningTone(warning)}
      title={warning.text}
      description={others > 0 ? `${title} and ${formatNumber(others)} more` : title}
      onPress={() => onFix(task)}
    />
  );
}
