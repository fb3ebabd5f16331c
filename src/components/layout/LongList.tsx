import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { View, type ViewProps } from 'react-native';

// Rows arrive above the first while a search is cleared, and must not push the search out of view.
const FREE_SCROLL = { disabled: true };

const ListContext = createContext<RefObject<Pick<FlashListRef<unknown>, 'getLayout'> | null>>({
  current: null,
});

/** A row can report its size just after a search has removed it, and FlashList would throw. */
function Cell({ index, onLayout, ...view }: ViewProps & { index: number }): ReactElement {
  const list = use(ListContext);
  return <View {...view} onLayout={(event) => list.current?.getLayout(index) && onLayout?.(event)} />;
}

/** Draws only the rows that are in view. */
export function LongList<Item>({
  ref,
  ...props
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle<FlashListRef<Item> | null, FlashListRef<Item> | null>(ref, () => list.current);
  return (
    <ListContext value={list}>
      <FlashList
        {...props}
        ref={list}
        CellRendererComponent={Cell}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FREE_SCROLL}
      />
    </ListContext>
  );
}
