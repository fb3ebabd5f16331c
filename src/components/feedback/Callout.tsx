import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useAppTheme, type Tone } from '../../theme/theme';
import { AppText } from '../AppText';
import { Button, type Action } from '../Button';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { toneIcon } from '../icons';
import { HStack } from '../layout/HStack';
import { VStack } from '../layout/VStack';
import { Stretch } from '../Stretch';
import { useSpoken } from './useSpoken';

interface CalloutProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => unknown;
  /** Spans the screen from edge to edge, as a banner. */
  flush?: boolean;
}

/** On a phone, the button goes under a longer message. */
const LONG_MESSAGE = 70;

export function Callout({
  title,
  message,
  tone = 'teal',
  icon = toneIcon(tone),
  action,
  onDismiss,
  flush,
}: CalloutProps): ReactElement {
  const { solid, tint } = useAppTheme().tone[tone];
  useSpoken(tone === 'brick' ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <VStack
      role={tone === 'brick' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.callout, flush && styles.flush, { backgroundColor: tint, borderColor: solid }]}
    >
      <HStack gap={4} align={flush ? 'center' : 'flex-start'}>
        <HStack grow wrap gap={12} style={styles.main}>
          <Stretch from={flush ? 130 : (message?.length ?? 0) > LONG_MESSAGE ? 280 : 190}>
            <HStack align="flex-start">
              <Icon name={icon} size={22} tone={tone} />
              <VStack gap={0} grow>
                {!!title && (
                  <AppText variant="strong" tone={tone}>
                    {title}
                  </AppText>
                )}
                {!!message && <AppText>{message}</AppText>}
              </VStack>
            </HStack>
          </Stretch>
          {action && <Button {...action} tone={tone} />}
        </HStack>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
          </View>
        )}
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  callout: { padding: space[12], borderRadius: radius.card, borderWidth: 1 },
  flush: { paddingLeft: space[16], borderRadius: 0, borderWidth: 0, borderTopWidth: 1 },
  main: { justifyContent: 'flex-end' },
  dismiss: { margin: -space[12], marginLeft: 0 },
});
