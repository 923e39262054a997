import type { ReactNode } from 'react';

import { SurfaceCard } from './SurfaceCard';
import { RowGroup } from './RowGroup';

/** A card of separated rows. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <SurfaceCard padding="rows">
      <RowGroup>{children}</RowGroup>
    </SurfaceCard>
  );
}
