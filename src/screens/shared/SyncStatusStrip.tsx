import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { space, touch, useTheme } from '../../theme/theme';
import { syncHeadline } from './syncStatus/syncHeadline';

/** Always there and always one height, so that signal coming and going moves nothing under a thumb. */
export function SyncStrip({ onPress }: { onPress: () => void }): ReactElement {
  const { words, tone, icon, calm } = syncHeadline(useSyncStatus());
  const { tint } = useTheme().tone[tone];
  return (
    <Tappable
      label={`Sync status: ${words}`}
      onPress={onPress}
      style={[styles.strip, !calm && { backgroundColor: tint }]}
    >
      <Icon name={icon} size={22} tone={tone} />
      <AppText
        variant={calm ? 'body' : 'strong'}
        soft={calm}
        tone={calm ? undefined : tone}
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.words}
      >
        {words}
      </AppText>
      <Icon name="chevron-forward" soft />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[8],
    height: touch.normal,
    paddingLeft: space[16],
    paddingRight: space[12],
    outlineOffset: -3,
  },
  words: { flex: 1, maxHeight: touch.normal },
});
