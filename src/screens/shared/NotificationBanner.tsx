import { useEffect, useState, type ReactElement } from 'react';
import { Callout } from '../../components/feedback/Callout';
import { useNotifications } from '../../hooks/useNotifications';
import { usePreference } from '../../hooks/usePreference';
import { useUser } from '../../hooks/useUser';

/** Says why before the system asks for permission, and says once what a refusal means. */
export function NotificationBanner(): ReactElement | null {
  const { permission, request } = useNotifications();
  const { role } = useUser();
  const [asked, setAsked] = usePreference('notificationsAsked');

  function allow(): Promise<void> {
    setAsked(true);
    return request();
  }

  if (permission === 'denied') return <DeniedBanner />;
  // Only operators are sent notices.
  if (permission !== 'undetermined' || asked || role !== 'operator') return null;
  return (
    <Callout
      flush
      tone="brand"
      icon="notifications"
      message="Get notified when your tasks change."
      action={{ label: 'Allow', onPress: allow }}
      onDismiss={() => setAsked(true)}
    />
  );
}

function DeniedBanner(): ReactElement | null {
  const [seen, setSeen] = usePreference('deniedBannerSeen');
  const [showing, setShowing] = useState(!seen);

  useEffect(() => {
    if (!seen) setSeen(true);
  }, [seen, setSeen]);

  if (!showing) return null;
  return (
    <Callout
      flush
      tone="ochre"
      icon="notifications-off"
      title="Notifications are off"
      message="Everything still updates while the app is open."
      onDismiss={() => setShowing(false)}
    />
  );
}
