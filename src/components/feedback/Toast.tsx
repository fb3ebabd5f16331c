import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles, useAppTheme, type Tone } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { toneIcon } from '../icons';
import { HStack } from '../layout/HStack';

type ShowToast = (message: string, tone?: Tone) => void;

const SHOWN_MS = 3500;
const FAILURE_SHOWN_MS = 8000;

const ToastContext = createContext<ShowToast | null>(null);

/** Toasts lie over the header, where they hide none of the work and no keyboard hides them. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useAppTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: Tone } | null>(null);

  const show = useCallback<ShowToast>((message, tone = 'moss') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), toast.tone === 'brick' ? FAILURE_SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <View role="status" style={[styles.shelf, { top }]}>
        {toast && (
          <HStack
            style={[
              styles.toast,
              { borderColor: theme.tone[toast.tone].solid, backgroundColor: theme.tone[toast.tone].tint },
            ]}
          >
            <Icon name={toneIcon(toast.tone)} size={22} tone={toast.tone} />
            <AppText variant="strong">{toast.message}</AppText>
          </HStack>
        )}
      </View>
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const show = use(ToastContext);
  if (!show) throw new Error('useToast needs a KitProvider above it');
  return show;
}

const useStyles = themedStyles(({ shadow }) => ({
  shelf: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: space[8],
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    padding: space[12],
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: shadow,
  },
}));
