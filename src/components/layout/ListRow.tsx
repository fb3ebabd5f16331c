import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, touch, useTextScale, useZoomedIn, type Tone } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Stretch } from '../Stretch';
import { Tappable } from '../Tappable';
import { HStack } from './HStack';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => unknown;
  children?: ReactNode;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const zoomedIn = useZoomedIn();
  // Large text needs the tile's room to keep its words whole.
  const roomForTile = useTextScale() < 1.5 && !zoomedIn;
  const content = (
    <>
      {icon ? roomForTile && <IconTile icon={icon} tone={tone} /> : leading}
      <HStack grow wrap>
        <Stretch from={104}>
          <AppText variant="strong">{title}</AppText>
          {!!description && (
            <AppText variant="small" soft>
              {description}
            </AppText>
          )}
          {children}
        </Stretch>
        {trailing}
      </HStack>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" soft />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[12],
    minHeight: touch.glove,
    paddingHorizontal: space[16],
    paddingVertical: space[12],
    // The card around the rows would clip a focus ring drawn outside them.
    outlineOffset: -3,
  },
});
