import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the gap in a gloved double tap, shorter than it takes to read what appeared and aim at it. */
const GUARD_MS = 400;

type GuardedPress = (act: () => unknown, repeatable?: boolean) => void;

// Two contexts, so that a press redraws the guarded areas and none of the controls inside them.
const PressContext = createContext<GuardedPress>((act) => void act());
const GuardingContext = createContext(false);

/** Drops the second tap of a double tap, whichever control it lands on. */
export function PressGuard({ children }: { children: ReactNode }): ReactElement {
  const [guarding, setGuarding] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const press = useCallback<GuardedPress>((act, repeatable) => {
    if (timer.current !== undefined) return;
    if (!repeatable) {
      setGuarding(true);
      timer.current = setTimeout(() => {
        timer.current = undefined;
        setGuarding(false);
      }, GUARD_MS);
    }
    act();
  }, []);

  useEffect(() => () => clearTimeout(timer.current), []);

  return (
    <PressContext value={press}>
      <GuardingContext value={guarding}>
        <GuardedArea>{children}</GuardedArea>
      </GuardingContext>
    </PressContext>
  );
}

/** Says that its controls are not taking presses. Disabling each one instead would cost it the keyboard's focus. */
export function GuardedArea({ children }: { children: ReactNode }): ReactElement {
  return (
    <View aria-disabled={use(GuardingContext)} collapsable={false} style={styles.area}>
      {children}
    </View>
  );
}

/** For one control. It also waits for its own last press, since a save on a slow device can outlast the guard. */
export function useGuardedPress(): GuardedPress {
  const press = use(PressContext);
  const working = useRef(false);
  return (act, repeatable) =>
    press(async () => {
      if (working.current) return;
      working.current = !repeatable;
      try {
        await act();
      } finally {
        working.current = false;
      }
    }, repeatable);
}

const styles = StyleSheet.create({ area: { flex: 1 } });
