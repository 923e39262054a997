import { useState, type ReactElement } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { TextButton } from '@/components/ui/TextButton';

const PAGE_SIZE = 20;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Returns an element with a key. */
  renderRow: (item: Item) => ReactElement;
}

/** Rows inside a sheet's scroll view, which cannot virtualise them. A long list mounts one page at a time. */
export function PagedRows<Item>({ items, renderRow }: PagedRowsProps<Item>) {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const nextPageSize = Math.min(PAGE_SIZE, items.length - rowCount);

  return (
    <RowGroup>
      {items.slice(0, rowCount).map(renderRow)}
      {nextPageSize > 0 && (
        <TextButton label={`Show ${nextPageSize} more`} onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </RowGroup>
  );
}
