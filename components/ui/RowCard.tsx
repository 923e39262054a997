import type { ReactNode } from 'react';

import { RowGroup } from './RowGroup';
import { SurfaceCard } from './SurfaceCard';

/** A card of separated rows. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <SurfaceCard padding="rows">
      <RowGroup>{children}</RowGroup>
    </SurfaceCard>
  );
}
