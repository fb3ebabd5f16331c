import { memo, type ReactElement } from 'react';
import { dotted } from '../../../../domain/descriptions';
import type { Mustered } from '../../../../domain/figures/muster';
import { mineTime } from '../../../../domain/mineTime';
import { formatDuration, label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Initials } from '../../../components/Initials';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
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
      <HStack gap={12} align="flex-start">
        <Initials name={user.displayName} />
        <VStack gap={4} grow>
          <VStack gap={0}>
            <AppText variant="strong">{user.displayName}</AppText>
            <AppText variant="small" soft>
              {dotted(label(user.role), crew)}
            </AppText>
          </VStack>
          {!absent && (
            <HStack wrap spread gap={4}>
              <AppText>{times.join('\n')}</AppText>
              <AppText variant="strong">{formatDuration(minutes)}</AppText>
            </HStack>
          )}
          {visits.some(({ autoClosed }) => autoClosed) && (
            <Badge tone="ochre" icon="flag" label="Automatic clock-out" />
          )}
          {absent && worked && <Badge tone="teal" icon="hammer" label="Has reported work" />}
          {absent && user.invited && <Badge icon="mail" label="Has not signed in yet" />}
        </VStack>
      </HStack>
    </Card>
  );
});
