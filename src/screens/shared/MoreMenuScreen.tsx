import { useState, type ReactElement } from 'react';
import { formatNumber } from '../../../domain/words';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/form/ChipGroup';
import { Hero } from '../../components/layout/Hero';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { usePreference } from '../../hooks/usePreference';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';
import { SignOutDialog } from './SignOutDialog';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function MoreMenuScreen({ navigation }: ScreenProps<'More'>): ReactElement {
  const { role, email } = useUser();
  const { unsynced, refused } = useSyncStatus();
  const [theme, setTheme] = usePreference('theme');
  const [asking, setAsking] = useState<'signOut' | 'leave'>();

  const syncBadge =
    refused > 0 ? (
      <Badge tone="brick" label={`${formatNumber(refused)} refused`} />
    ) : (
      unsynced > 0 && <Badge tone="ochre" label={`${formatNumber(unsynced)} waiting`} />
    );

  return (
    <Screen hero={<Hero title="More" subtitle={email ? `Signed in as ${email}` : undefined} />}>
      {role !== 'operator' && (
        <RowGroup title="Mine">
          <ListRow
            icon="people"
            title="Crew"
            description="Who is on shift, hours and the roster"
            onPress={() => navigation.navigate('Crew')}
          />
          {role === 'manager' && (
            <ListRow
              icon="settings"
              title="Mine Setup"
              description="Places, units, people and shifts"
              onPress={() => navigation.navigate('MineSetup')}
            />
          )}
        </RowGroup>
      )}
      <RowGroup title="This device">
        <ListRow
          icon="sync"
          title="Sync status"
          description="What has reached the server"
          trailing={syncBadge}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <ListRow
          icon="notifications"
          title="Notifications"
          description="Task alerts and vibration"
          onPress={() => navigation.navigate('Notifications')}
        />
      </RowGroup>
      <Card>
        <ChipGroup label="Theme" options={THEMES} value={theme} onChange={setTheme} />
      </Card>
      <RowGroup title="Account">
        <ListRow
          icon="person"
          title="Profile"
          description="Your name, role and crew"
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon="log-out"
          tone="neutral"
          title="Sign out"
          description="Unsent work is kept for your return"
          onPress={() => setAsking('signOut')}
        />
        <ListRow
          icon="person-remove"
          tone="brick"
          title="Leave organization"
          description="Free your email to join another"
          onPress={() => setAsking('leave')}
        />
      </RowGroup>
      {asking && <SignOutDialog leaving={asking === 'leave'} onCancel={() => setAsking(undefined)} />}
    </Screen>
  );
}
