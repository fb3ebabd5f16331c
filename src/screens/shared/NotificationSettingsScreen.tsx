import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Card } from '../../components/Card';
import { Callout } from '../../components/feedback/Callout';
import { SwitchRow } from '../../components/form/SwitchRow';
import { Divider } from '../../components/layout/Divider';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { useNotifications } from '../../hooks/useNotifications';
import { usePreference } from '../../hooks/usePreference';

const IN_BROWSER = Platform.OS === 'web';

export function NotificationSettingsScreen(): ReactElement {
  const { permission, request } = useNotifications();
  const [alerts, setAlerts] = usePreference('notifications');
  const [haptics, setHaptics] = usePreference('haptics');
  return (
    <Screen>
      {permission === 'granted' && <Callout tone="moss" title="This device allows notifications" />}
      {permission === 'undetermined' && (
        <Callout
          tone="brand"
          icon="notifications"
          title="Not allowed yet"
          message="This device needs your permission to show task alerts."
          action={{ label: 'Allow notifications', onPress: request }}
        />
      )}
      {permission === 'denied' && (
        <Callout
          tone="ochre"
          icon="notifications-off"
          title="This device blocks notifications"
          message={
            IN_BROWSER
              ? 'Allow them in the site settings, beside the address bar. A browser offers them only on an https address.'
              : 'Allow them for Caplamp in the system’s settings.'
          }
          action={IN_BROWSER ? undefined : { label: 'Open settings', onPress: request }}
        />
      )}
      <Card>
        <SwitchRow
          label="Task alerts"
          description="When a task of yours is published, changed, moved or cancelled"
          value={alerts}
          onChange={setAlerts}
        />
        <Divider />
        <SwitchRow
          label="Vibration"
          description="Feel through a glove that a tap was saved"
          value={haptics}
          onChange={setHaptics}
        />
      </Card>
      <RowGroup title="When alerts arrive">
        <ListRow
          icon="flash"
          tone="neutral"
          title="Caplamp is open"
          description="At once. They also show in the app, even with alerts off."
        />
        <ListRow
          icon="cloud-offline"
          tone="neutral"
          title="There is no signal"
          description="When signal returns. Until then the board shows the order as not delivered."
        />
        <ListRow
          icon="moon"
          tone="neutral"
          title="Caplamp is closed"
          description={
            IN_BROWSER
              ? 'When you next open it.'
              : 'At once if your mine runs a push gateway; otherwise when you next open it.'
          }
        />
      </RowGroup>
    </Screen>
  );
}
