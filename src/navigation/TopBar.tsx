import type { ReactElement } from 'react';
import { View } from 'react-native';
import { label } from '../../domain/words';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { Initials } from '../components/Initials';
import { HStack } from '../components/layout/HStack';
import { Tappable } from '../components/Tappable';
import { useMine } from '../hooks/useMine';
import { useUser } from '../hooks/useUser';
import { SyncStrip } from '../screens/shared/SyncStrip';
import { radius, space, themedStyles, useZoomedIn } from '../theme/theme';
import { BAR_TEXT } from './barText';

interface TopBarProps {
  /** Of a screen that is open over the tabs. On a tab, the bar shows who is signed in. */
  title: string | undefined;
  onBack: () => void;
  onOpen: (page: 'Profile' | 'SyncStatus') => void;
}

export function TopBar({ title, onBack, onOpen }: TopBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="banner" style={styles.bar}>
      <HStack gap={4} grow>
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
      </HStack>
      <View style={styles.strip}>
        <SyncStrip onPress={() => onOpen('SyncStatus')} />
      </View>
    </View>
  );
}

function SignedInAs({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { displayName, role } = useUser();
  const mine = useMine();
  const zoomedIn = useZoomedIn();
  return (
    <Tappable onPress={onPress} style={styles.person}>
      <Initials name={displayName} size={38} />
      <View style={[styles.names, zoomedIn && styles.unseen]}>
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
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[4],
    minHeight: 64,
    paddingLeft: space[4],
    paddingRight: space[16],
    backgroundColor: color.band,
  },
  strip: { maxWidth: '62%', overflow: 'hidden', borderRadius: radius.card },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space[8],
    marginLeft: space[12],
  },
  // Still the button's name.
  unseen: { width: 0, overflow: 'hidden' },
  names: { flexShrink: 1 },
}));
