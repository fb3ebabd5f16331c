import {
  createContext,
  use,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '../../theme/theme';

/** Enough for a line of the field's error or hint. */
const ROOM_BELOW = space[32];

const RevealContext = createContext<((field: View | null) => void) | null>(null);

/** Scrolls content that may hold fields. Its buttons take the first tap while the keyboard is open. */
export function FormScroll({ ref, ...scroll }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current);

  const reveal = useCallback((field: View | null) => {
    scroller.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
      field?.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
        const hidden = fieldTop + fieldHeight + ROOM_BELOW - (top + height);
        const distance = Math.min(hidden, fieldTop - top);
        if (distance > 0) scroller.current?.scrollTo({ y: offset.current + distance });
      });
    });
  }, []);

  return (
    <RevealContext value={reveal}>
      <ScrollView
        {...scroll}
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
      />
    </RevealContext>
  );
}

/** A ref for a field's box, which is scrolled into view once the keyboard is up: iOS leaves a multiline field behind it. */
export function useAboveKeyboard(focused: boolean): RefObject<View | null> {
  const field = useRef<View>(null);
  const reveal = use(RevealContext);
  useEffect(() => {
    if (!focused) return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () => reveal?.(field.current));
    return () => subscription.remove();
  }, [focused, reveal]);
  return field;
}
