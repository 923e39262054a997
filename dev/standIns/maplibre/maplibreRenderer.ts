import type { MapRenderer } from '@/services/mapRenderer';

import { MaplibreLine } from './MaplibreLine';
import { MaplibreMarker } from './MaplibreMarker';
import { MaplibreView } from './MaplibreView';

export const maplibreRenderer: MapRenderer = { View: MaplibreView, Line: MaplibreLine, Marker: MaplibreMarker };
