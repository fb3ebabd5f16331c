import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { unacknowledged } from '../../domain/operator/announcements';
import { useRecords } from '../hooks/useRecords';
import { useUser } from '../hooks/useUser';
import { space, themedStyles } from '../theme/theme';

/** How many notices wait for "Got it" on My Tasks. */
export function NoticeCount(): ReactElement | null {
  const styles = useStyles();
  const { id } = useUser();
  const count = useRecords((records) => unacknowledged(records, id).length);
  if (count === 0) return null;
  return (
    <View style={styles.bubble}>
      <Text allowFontScaling={false} style={styles.count}>
        {count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ tone }) => ({
  bubble: {
    position: 'absolute',
    top: -3,
    left: 34,
    minWidth: 20,
    paddingHorizontal: space[4],
    borderRadius: 10,
    backgroundColor: tone.brick.solid,
  },
  count: { fontSize: 12, lineHeight: 20, fontWeight: '800', textAlign: 'center', color: tone.brick.onSolid },
}));
