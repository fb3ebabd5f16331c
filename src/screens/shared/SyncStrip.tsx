import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { dotted } from '../../../domain/descriptions';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { HStack } from '../../components/layout/HStack';
import { Tappable } from '../../components/Tappable';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { radius, space, touch, useAppTheme } from '../../theme/theme';
import { syncHeadline } from './syncStatus/syncHeadline';

/** The most that two lines can grow and still fit. */
const FITTED = { variant: 'smallStrong', numberOfLines: 1, maxFontSizeMultiplier: 1.2 } as const;

/** Always there and always one height, so that signal coming and going moves nothing under a thumb. */
export function SyncStrip({ onPress }: { onPress: () => void }): ReactElement {
  const theme = useAppTheme();
  const { title, waiting, tone, icon, calm } = syncHeadline(useSyncStatus());
  const { solid, tint } = theme.tone[tone];
  // No signal lasts for hours underground, so it is outlined: a lit block would glare.
  const frame = calm
    ? { backgroundColor: theme.color.surface, borderColor: theme.color.surface }
    : { backgroundColor: tint, borderColor: solid };
  return (
    <Tappable
      label={`Sync status: ${dotted(title, waiting)}`}
      onPress={onPress}
      style={[styles.strip, frame]}
    >
      <HStack gap={4}>
        <Icon name={icon} size={18} tone={tone} />
        <AppText {...FITTED} soft tone={calm ? undefined : tone}>
          {title}
        </AppText>
      </HStack>
      {!!waiting && (
        <AppText {...FITTED} soft={calm}>
          {waiting}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: touch.normal,
    justifyContent: 'center',
    paddingHorizontal: space[8],
    borderWidth: 1,
    borderRadius: radius.card,
    outlineOffset: -3,
  },
});
