import { memo, type ReactElement } from 'react';
import { dotted } from '../../../../domain/descriptions';
import type { Mustered } from '../../../../domain/figures/muster';
import { mineTime } from '../../../../domain/mineTime';
import { formatDuration, label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Initials } from '../../../components/Initials';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { useMine } from '../../../hooks/useMine';
import { useRecords } from '../../../hooks/useRecords';

export const PersonRow = memo(function PersonRow({ person }: { person: Mustered }): ReactElement {
  const { user, standing, visits, minutes, worked } = person;
  const mine = useMine();
  const crew = useRecords((records) => records.get('crew', user.crewId)?.name);
  const absent = standing === 'absent';
  const times = visits.map(({ clockIn, clockOut }) =>
    dotted(`In ${mineTime(mine, clockIn)}`, clockOut && `Out ${mineTime(mine, clockOut)}`),
  );
  return (
    <Card grow label={user.displayName}>
      <Row gap={12} align="flex-start">
        <Initials name={user.displayName} />
        <Stack gap={4} grow>
          <Stack gap={0}>
            <AppText variant="strong">{user.displayName}</AppText>
            <AppText variant="small" soft>
              {dotted(label(user.role), crew)}
            </AppText>
          </Stack>
          {!absent && (
            <Row wrap spread gap={4}>
              <AppText>{times.join('\n')}</AppText>
              <AppText variant="strong">{formatDuration(minutes)}</AppText>
            </Row>
          )}
          {visits.some(({ autoClosed }) => autoClosed) && (
            <Badge tone="ochre" icon="flag" label="Automatic clock-out" />
          )}
          {absent && worked && <Badge tone="teal" icon="hammer" label="Has reported work" />}
          {absent && user.invited && <Badge icon="mail" label="Has not signed in yet" />}
        </Stack>
      </Row>
    </Card>
  );
});
