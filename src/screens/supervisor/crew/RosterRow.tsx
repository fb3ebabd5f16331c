import { memo, type ReactElement } from 'react';
import { dotted } from '../../../../domain/descriptions';
import { formatDate, shiftName, shiftTimes } from '../../../../domain/mineTime';
import type { Shift } from '../../../../domain/records';
import { counted } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { QueuedBadge } from '../../../components/feedback/QueuedBadge';
import { HStack } from '../../../components/layout/HStack';
import { Stretch } from '../../../components/Stretch';
import { useMine } from '../../../hooks/useMine';
import { useRecords } from '../../../hooks/useRecords';
import { useWaitingFor } from '../../../hooks/useWaiting';
import { ShiftCrew } from '../ShiftCrew';

interface RosterRowProps {
  shift: Shift;
  running: boolean;
}

export const RosterRow = memo(function RosterRow({ shift, running }: RosterRowProps): ReactElement {
  const mine = useMine();
  const { crewId } = shift;
  const unsent = useWaitingFor(shift.id).length > 0;
  const people = useRecords((records) =>
    crewId ? records.where('user', 'crewId', crewId).filter(({ active }) => active).length : 0,
  );
  const title = dotted(formatDate(shift.date), shiftName(mine, shift));
  return (
    <Card grow edge={crewId ? 'moss' : 'neutral'} label={title}>
      <HStack wrap>
        <Stretch from={220} gap={4}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="small" soft>
            {dotted(shiftTimes(mine, shift), running && 'now', crewId && counted(people, 'person', 'people'))}
          </AppText>
          {unsent && <QueuedBadge />}
        </Stretch>
        {/* The list reuses rows, and an open picker must not pass to another shift. */}
        <ShiftCrew key={shift.id} shift={shift} editable label={`Crew for ${title}`} />
      </HStack>
    </Card>
  );
});
