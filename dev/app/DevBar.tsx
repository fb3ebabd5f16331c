import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '../../src/components/form/Chip';
import { useSession } from '../../src/hooks/useSession';
import { themedStyles } from '../../src/theme/theme';
import type { DevSwitch } from './DevSwitch';
import { TestLogins, type LoginSource } from './TestLogins';
import { ToolRow } from './ToolRow';

function ToggleChip({ toggle }: { toggle: DevSwitch }): ReactElement {
  const on = useSyncExternalStore(toggle.subscribe, toggle.get);
  return <Chip label={toggle.label} tone="ochre" selected={on} onPress={() => toggle.set(!on)} />;
}

export function DevBar({ logins, toggles }: { logins: LoginSource; toggles: DevSwitch[] }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { state } = useSession();
  return (
    <View role="complementary" aria-label="Development tools" style={[styles.bar, { paddingBottom: bottom }]}>
      {state === 'signedOut' && <TestLogins source={logins} />}
      <ToolRow title="Dev">
        {toggles.map((toggle) => (
          <ToggleChip key={toggle.label} toggle={toggle} />
        ))}
      </ToolRow>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { backgroundColor: theme.color.well, borderTopWidth: 1, borderTopColor: theme.color.rule },
}));
