import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OnPage, radius, space, themedStyles } from '../../theme/theme';
import { GuardedArea, useGuardedPress } from '../PressGuard';
import { ModalLayer } from './ModalLayer';

interface OverlayProps {
  label: string;
  placement: 'bottom' | 'center';
  maxWidth: number;
  /** Escape, Android's back button, or a tap outside. */
  onDismiss: () => void;
  children: ReactNode;
}

/** The modal panel under sheets and dialogs. */
export function Overlay(props: OverlayProps): ReactElement {
  return (
    <ModalLayer label={props.label} onDismiss={props.onDismiss}>
      <OnPage>
        <GuardedArea>
          <Panel {...props} />
        </GuardedArea>
      </OnPage>
    </ModalLayer>
  );
}

function Panel({ placement, maxWidth, onDismiss, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const guardedPress = useGuardedPress();
  const docked = placement === 'bottom';
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View
        style={[
          styles.stage,
          styles[placement],
          { marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right },
        ]}
      >
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.panel, { maxWidth }, docked && [styles.docked, { paddingBottom: insets.bottom }]]}
        >
          {children}
        </View>
        {/* After the panel, so that the focus starts on the panel's first control. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => guardedPress(onDismiss)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ color }) => ({
  scrim: { flex: 1, backgroundColor: color.scrim },
  stage: { flex: 1, alignItems: 'center' },
  bottom: { justifyContent: 'flex-end', paddingTop: space[24] },
  center: { justifyContent: 'center', paddingHorizontal: space[16], paddingVertical: space[32] },
  panel: {
    zIndex: 1,
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.surface,
  },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderWidth: 0 },
}));
