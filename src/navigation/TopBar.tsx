import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { label } from '../../domain/words';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { Initials } from '../components/Initials';
import { Row } from '../components/Row';
import { Tappable } from '../components/Tappable';
import { useMine } from '../hooks/useMine';
import { useUser } from '../hooks/useUser';
import { SyncStrip } from '../screens/shared/SyncStatusStrip';
import { space, themedStyles } from '../theme/theme';
import { BAR_TEXT } from './barText';

interface TopBarProps {
  /** Of a screen that is open over the tabs. On a tab, the bar shows who is signed in. */
  title: string | undefined;
  onBack: () => void;
  onOpen: (page: 'Profile' | 'SyncStatus') => void;
}

const ONE_LINE_FROM = 640;

export function TopBar({ title, onBack, onOpen }: TopBarProps): ReactElement {
  const styles = useStyles();
  const oneLine = useWindowDimensions().width >= ONE_LINE_FROM;
  return (
    <View role="banner" style={[styles.bar, oneLine && styles.oneLine]}>
      <Row gap={4} grow={oneLine} style={styles.lead}>
        {title === undefined ? (
          <SignedInAs onPress={() => onOpen('Profile')} />
        ) : (
          <>
            <IconButton icon="arrow-back" label="Back" onPress={onBack} />
            <AppText {...BAR_TEXT} role="heading" aria-level={1} variant="heading">
              {title}
            </AppText>
          </>
        )}
      </Row>
      <View style={oneLine && styles.strip}>
        <SyncStrip onPress={() => onOpen('SyncStatus')} />
      </View>
    </View>
  );
}

function SignedInAs({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { displayName, role } = useUser();
  const mine = useMine();
  return (
    <Tappable onPress={onPress} style={styles.person}>
      <Initials name={displayName} size={38} />
      <View style={styles.names}>
        <AppText {...BAR_TEXT} variant="strong">
          {displayName}
        </AppText>
        <AppText {...BAR_TEXT} variant="small" soft>
          {label(role)} · {mine.name}
        </AppText>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ color }) => ({
  bar: { backgroundColor: color.band },
  oneLine: { flexDirection: 'row', alignItems: 'center', paddingVertical: space[4], paddingRight: space[16] },
  lead: { minHeight: 56, paddingHorizontal: space[4] },
  strip: { width: 360, overflow: 'hidden', borderRadius: 12 },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space[12],
    paddingHorizontal: space[12],
  },
  names: { flexShrink: 1 },
}));
