import { useSyncExternalStore, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../src/components/AppText';
import { Chip } from '../../src/components/Chip';
import { space, themedStyles } from '../../src/theme/theme';
import type { Toggle } from './Toggle';

function ToggleChip({ toggle }: { toggle: Toggle }): ReactElement {
  const on = useSyncExternalStore(toggle.subscribe, toggle.isOn);
  return <Chip label={toggle.label} tone="ochre" selected={on} onPress={() => toggle.set(!on)} />;
}

export function DevBar({ toggles }: { toggles: Toggle[] }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="complementary" aria-label="Development tools" style={[styles.bar, { paddingBottom: bottom }]}>
      <ScrollView horizontal contentContainerStyle={styles.row}>
        <AppText variant="caps" soft>
          Simulate
        </AppText>
        {toggles.map((toggle) => (
          <ToggleChip key={toggle.label} toggle={toggle} />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: { backgroundColor: theme.color.well, borderTopWidth: 1, borderTopColor: theme.color.rule },
  row: { alignItems: 'center', gap: space[8], paddingHorizontal: space[16], paddingVertical: space[4] },
}));
