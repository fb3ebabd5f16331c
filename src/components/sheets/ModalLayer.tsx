import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface ModalLayerProps {
  label: string;
  /** Escape, or Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Covers the app while it is mounted. Several can open or close at once, and the latest is on top. */
export function ModalLayer({ label, onDismiss, children }: ModalLayerProps): ReactElement {
  if (Platform.OS === 'ios') return <WindowLayer>{children}</WindowLayer>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}

/**
 * iOS opens or closes one `Modal` at a time and ignores the rest: a sheet that closed with its dialog would stay,
 * unseen, and take every touch. This is a plain view in the window, which also covers the system's share sheet.
 */
function WindowLayer({ children }: { children: ReactNode }): ReactElement {
  // The field underneath would keep its keyboard, over this layer's buttons.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}
