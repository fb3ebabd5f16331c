import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, signalOf, space, useAppTheme, type Tone } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { HStack } from './layout/HStack';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  solid?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, solid }: BadgeProps): ReactElement {
  const theme = useAppTheme();
  const colors = theme.tone[tone];
  const signal = signalOf(theme, tone);
  const color = solid ? signal.onSolid : colors.solid;
  // The outer row keeps the badge at its own width inside a column.
  return (
    <HStack>
      <HStack gap={4} style={[styles.badge, { backgroundColor: solid ? signal.solid : colors.tint }]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText variant="smallStrong" style={{ color }}>
          {label}
        </AppText>
      </HStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: space[8],
    paddingVertical: space[4],
    borderRadius: radius.control,
  },
});
