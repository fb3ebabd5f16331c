import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type Tone } from '../theme/theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { toneIcon } from './icons';
import { Row } from './Row';
import { Stack } from './Stack';
import { Stretch } from './Stretch';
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
  children?: ReactNode;
}

export function Callout({
  title,
  message,
  tone = 'teal',
  icon = toneIcon(tone),
  action,
  onDismiss,
  flush,
  children,
}: CalloutProps): ReactElement {
  const { solid, tint } = useTheme().tone[tone];
  useSpoken(tone === 'brick' ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <Stack
      role={tone === 'brick' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.callout, flush && styles.flush, { backgroundColor: tint, borderColor: solid }]}
    >
      <Row gap={4} align={flush ? 'center' : 'flex-start'}>
        <Row grow wrap gap={12} style={styles.main}>
          <Stretch from={flush ? 130 : 190}>
            <Row align="flex-start">
              <Icon name={icon} size={22} tone={tone} />
              <Stack gap={0} grow>
                {!!title && (
                  <AppText variant="strong" tone={tone}>
                    {title}
                  </AppText>
                )}
                {!!message && <AppText>{message}</AppText>}
              </Stack>
            </Row>
          </Stretch>
          {action && <Button {...action} tone={tone} />}
        </Row>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
          </View>
        )}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  callout: { padding: space[12], borderRadius: radius.card, borderWidth: 1 },
  flush: { paddingLeft: space[16], borderRadius: 0, borderWidth: 0, borderTopWidth: 1 },
  main: { justifyContent: 'flex-end' },
  dismiss: { margin: -space[12], marginLeft: 0 },
});
