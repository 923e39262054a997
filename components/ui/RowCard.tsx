import type { ReactNode } from 'react';

import { Card } from './Card';
import { RowGroup } from './RowGroup';

/** A card of separated rows. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <Card padding="rows">
      <RowGroup>{children}</RowGroup>
    </Card>
  );
}
