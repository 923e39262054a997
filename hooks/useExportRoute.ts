import { createGpxFileName, writeGpx } from '@/domain/gpx/writeGpx';
import type { FollowableRoute } from '@/domain/walks/types';

import { useServices } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';

/** Returns the action that shares a route as a GPX file. */
export function useExportRoute(): (route: Pick<FollowableRoute, 'name' | 'geometry'>) => Promise<void> {
  const { fileExchange } = useServices();

  function shareRoute({ name, geometry }: Pick<FollowableRoute, 'name' | 'geometry'>): Promise<void> {
    return fileExchange.shareFile({
      name: createGpxFileName(name),
      format: 'gpx',
      text: writeGpx(name, geometry.coordinates),
    });
  }

  return useAsyncAction(shareRoute, 'Couldn’t share this route. Your phone may be out of space.').runAction;
}
