import { useState, type ReactElement } from 'react';
import { formatNumber } from '../../../domain/words';
import { Button } from '../Button';
import { RowGroup } from './RowGroup';

interface PagedRowsProps<Item> {
  title?: string;
  items: readonly Item[];
  children: (item: Item) => ReactElement;
}

const PAGE = 30;

/** A group of rows that may be long, for a sheet, which already scrolls and so cannot hold a FlashList. */
export function PagedRows<Item>({ title, items, children }: PagedRowsProps<Item>): ReactElement {
  const [shown, setShown] = useState(PAGE);
  return (
    <RowGroup title={title}>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          kind="plain"
          label={`Show more (${formatNumber(items.length - shown)} left)`}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </RowGroup>
  );
}
