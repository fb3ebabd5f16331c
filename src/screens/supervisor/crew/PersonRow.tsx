import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { dotted } from '../../../../domain/descriptions';
import type { Mustered } from '../../../../domain/figures/muster';
import { mineTime } from '../../../../domain/mineTime';
import { formatDuration, label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Initials } from '../../../components/Initials';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useMine } from '../../../hooks/useMine';
import { useRecords } from '../../../hooks/useRecords';

export const PersonRow = memo(function PersonRow({ person }: { person: Mustered }): ReactElement {
  const { user, standing, visits, minutes, worked } = person;
  const mine = useMine();
  const crew = useRecords((records) => records.get('crew', user.crewId)?.name);
  const absent = standing === 'absent';
  return (
    <View role="group" aria-label={user.displayName}>
      <RowGroup>
        <ListRow
          leading={<Initials name={user.displayName} />}
          title={user.displayName}
          description={dotted(label(user.role), crew)}
          trailing={!absent && <AppText variant="strong">{formatDuration(minutes)}</AppText>}
        >
          {visits.map(({ id, clockIn, clockOut }) => (
            <AppText key={id}>
              {dotted(`In ${mineTime(mine, clockIn)}`, clockOut && `Out ${mineTime(mine, clockOut)}`)}
            </AppText>
          ))}
          {visits.some(({ autoClosed }) => autoClosed) && (
            <Badge tone="ochre" icon="flag" label="Automatic clock-out" />
          )}
          {absent && worked && <Badge tone="teal" icon="hammer" label="Has reported work" />}
          {absent && user.invited && <Badge icon="mail" label="Has not signed in yet" />}
        </ListRow>
      </RowGroup>
    </View>
  );
});
