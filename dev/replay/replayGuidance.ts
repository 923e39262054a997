import { getDistanceRemainingM } from '@/domain/guidance/guidance';
import { getDistanceToTurnM } from '@/domain/guidance/instruction';
import type { TrackPoint } from '@/domain/guidance/types';
import type { AppStores } from '@/store/appStores';
import type { FakeServices } from '@/test/fakes/fakeServices';
import { launchStores } from '@/test/fakes/launchStores';

import { readRouteFile, readTrackSegments } from './replayFiles';
import { createReplayServices } from './replayServices';

const FIX_ACCURACY_M = 5;

/** Imports a route, starts it at the time of the track's first point, and delivers each timed point as a fix. */
export async function replayGuidance(routePath: string, trackPath: string, services = createReplayServices()) {
  const { name, line } = await readRouteFile(routePath);
  const trackPoints = (await readTrackSegments(trackPath)).flat();
  if (trackPoints.length === 0) throw new Error(`${trackPath} has no track point with a time`);

  services.clock.setTime(trackPoints[0][2]);
  const stores = await launchStores(services);
  const route = await stores.userRoutes.getState().saveRoute({ name, source: 'gpx', line });
  await stores.session.getState().startWalk(route);

  const fixes = trackPoints.map((trackPoint) => deliverFix(services, stores, trackPoint));

  return { hapticCount: services.watchLink.hapticCount, fixes };
}

function deliverFix(
  { clock, location }: FakeServices,
  stores: AppStores,
  [longitude, latitude, timestampMs]: TrackPoint,
) {
  clock.setTime(Math.max(clock.getTimeMs(), timestampMs));
  location.emitFix({ point: [longitude, latitude], accuracyM: FIX_ACCURACY_M, timestampMs });

  const { activeWalk } = stores.session.getState();
  if (!activeWalk) throw new Error(`activeWalk is null at timestampMs ${timestampMs}`);

  const { indexedRoute, guidance, instruction } = activeWalk;
  return {
    state: guidance.state,
    distanceRemainingM: Math.round(getDistanceRemainingM(indexedRoute, guidance)),
    distanceToTurnM: getDistanceToTurnM(instruction),
    instruction: instruction.kind,
  };
}
