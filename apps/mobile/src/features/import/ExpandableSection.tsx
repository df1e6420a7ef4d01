import { type ReactNode, useState } from 'react';

import { formatNumber } from '../../lib/format';
import { Button, RowGroup, SectionLabel } from '../../ui';

const PAGE_ROW_COUNT = 30;

type Props<Item> = {
  title: string;
  items: readonly Item[];
  collapsedRowCount: number;
  renderRow: (item: Item, index: number) => ReactNode;
};

/** A section that shows its first rows, and more on request. */
export function ExpandableSection<Item>({
  title,
  items,
  collapsedRowCount,
  renderRow,
}: Props<Item>): ReactNode {
  const [rowLimit, setRowLimit] = useState(collapsedRowCount);
  if (items.length === 0) return null;

  // A last row takes no more space than the button that would reveal it.
  const shownItems = items.length === rowLimit + 1 ? items : items.slice(0, rowLimit);
  const nextRowCount = Math.min(items.length - shownItems.length, PAGE_ROW_COUNT);
  return (
    <>
      <SectionLabel title={title} />
      <RowGroup>
        {shownItems.map(renderRow)}
        {nextRowCount > 0 && (
          <Button
            variant="text"
            label={`Show ${formatNumber(nextRowCount)} more`}
            onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
          />
        )}
      </RowGroup>
    </>
  );
}
