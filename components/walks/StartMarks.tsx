import { memo } from 'react';

import { CoveredPositionDot } from '@/components/map/CoveredPositionDot';
import type { MapController } from '@/components/map/mapController';
import { MapPin } from '@/components/map/MapPin';
import { getBounds, getBoundsCenter } from '@/domain/geo/bounds';
import { getExpansionZoom, type StartMark } from '@/domain/walks/startMarks';
import type { ListedRoute } from '@/domain/walks/types';
import { formatSharedStart } from '@/domain/walks/wording';

import { useVisibleStartMarks } from './useVisibleStartMarks';

/** A tap on a cluster zooms in by at least this much, which keeps its surroundings recognisable. */
const MIN_ZOOM_INCREASE = 1.5;

interface StartMarksProps {
  controller: MapController;
  routes: ListedRoute[];
  /** Receives the routes of a tapped start. */
  onSelectStart: (routes: ListedRoute[]) => void;
}

export const StartMarks = memo(function StartMarks({ controller, routes, onSelectStart }: StartMarksProps) {
  const marks = useVisibleStartMarks(controller, routes);

  return marks.map((mark) => (
    <StartPin key={mark.routes[0].id} mark={mark} controller={controller} onSelectStart={onSelectStart} />
  ));
});

type StartPinProps = Omit<StartMarksProps, 'routes'> & { mark: StartMark };

const StartPin = memo(function StartPin({ mark, controller, onSelectStart }: StartPinProps) {
  const { point, routes, starts } = mark;
  const isCluster = starts.length > 1;

  function expandCluster(): void {
    const bounds = getBounds(starts.map((start) => start.point));
    const currentZoom = controller.viewport.getState().camera.zoom;

    controller.showTarget({
      center: getBoundsCenter(bounds),
      zoom: getExpansionZoom(mark, currentZoom + MIN_ZOOM_INCREASE),
    });
  }

  return (
    <MapPin
      point={point}
      label={isCluster ? `Zoom in to ${routes.length} walks` : formatStartLabel(routes)}
      {...(routes.length === 1 ? { icon: 'walk' } : { text: String(routes.length) })}
      hasHalo={isCluster}
      onPress={isCluster ? expandCluster : () => onSelectStart(routes)}
    >
      <CoveredPositionDot controller={controller} pinPoint={point} />
    </MapPin>
  );
});

function formatStartLabel(routes: ListedRoute[]): string {
  return routes.length === 1 ? routes[0].name : formatSharedStart(routes);
}
