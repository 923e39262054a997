import { ModalSheet } from '@/components/ui/ModalSheet';
import type { ListedRoute } from '@/domain/walks/types';
import { formatSharedStart } from '@/domain/walks/wording';

import { PagedRows } from './PagedRows';
import { WalkListItem } from './WalkListItem';

interface SharedStartSheetProps {
  routes: ListedRoute[];
  onOpenRoute: (route: ListedRoute) => void;
  onClose: () => void;
}

/** The routes of one start, shortest first. */
export function SharedStartSheet({ routes, onOpenRoute, onClose }: SharedStartSheetProps) {
  const sortedRoutes = [...routes].sort((first, second) => first.lengthM - second.lengthM);

  function openRoute(route: ListedRoute): void {
    onClose();
    onOpenRoute(route);
  }

  return (
    <ModalSheet title={formatSharedStart(routes)} onClose={onClose}>
      <PagedRows
        items={sortedRoutes}
        renderRow={(route) => <WalkListItem key={route.id} route={route} isFlat onPress={openRoute} />}
      />
    </ModalSheet>
  );
}
