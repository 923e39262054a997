import Mapbox from '@rnmapbox/maps';

import { mapboxOfflineModule } from '@/modules/mapbox-offline';
import type { MapRenderer } from '@/services/mapRenderer';

import { MapboxLine } from './MapboxLine';
import { MapboxMarker } from './MapboxMarker';
import { MapboxView } from './MapboxView';

/** The only source of the map's components, so no map can mount before the SDK is cut off from the network. */
export function createMapboxRenderer(accessToken: string | undefined): MapRenderer {
  mapboxOfflineModule.disconnectNetworkStack();
  Mapbox.setTelemetryEnabled(false);
  if (accessToken) void Mapbox.setAccessToken(accessToken);

  return { View: MapboxView, Line: MapboxLine, Marker: MapboxMarker };
}
