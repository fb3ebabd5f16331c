import { useState, type ReactElement } from 'react';
import { compareInstants } from '../../../../domain/time';
import { Callout } from '../../../components/feedback/Callout';
import { useRecords } from '../../../hooks/useRecords';

/** Inside a sheet, the orders on its task that have arrived since it opened. */
export function ArrivedNews({ taskId }: { taskId: string }): ReactElement | null {
  const notices = useRecords((records) =>
    records.where('notice', 'taskId', taskId).sort((a, b) => compareInstants(a.createdAt, b.createdAt)),
  );
  const [known] = useState(() => new Set(notices.map(({ id }) => id)));
  const arrived = notices.filter(({ id }) => !known.has(id));
  if (arrived.length === 0) return null;
  return (
    <Callout
      tone="ochre"
      title={arrived.map(({ text }) => text).join('\n')}
      message="You can still send this. It will be kept."
    />
  );
}
