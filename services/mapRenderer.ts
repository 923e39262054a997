import type { GeoJSON } from 'geojson';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';

import type { MapCamera } from '@/domain/geo/camera';
import type { Bounds, Coordinate } from '@/domain/geo/types';

export interface MapViewHandle {
  /** A durationMs of 0 jumps. Linear easing suits a camera that is moved again before it arrives. */
  moveCamera(camera: MapCamera, durationMs: number, easing?: 'ease' | 'linear'): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** An inline Mapbox style of the bundled tiles. */
  styleJson: string;
  chevronImageUri: string;
  initialCamera: MapCamera;
  /** Limits the camera's centre. */
  centerBounds: Bounds;
  /** 'none' leaves the camera to moveCamera. */
  gestures: 'none' | 'panAndZoom';
  /** The distance from the foot of the view to the renderer's logo, which is at the left. */
  logoBottomPt: number;
  /** Called for every frame in which the camera moves. */
  onCameraChange(camera: MapCamera, isUserGesture: boolean): void;
  /** Not called for a press on a Marker. */
  onPress?(point: Coordinate): void;
  /** Lines and Markers, at any depth. */
  children?: ReactNode;
}

/** A constant, or [zoom, value] stops with linear interpolation. */
export type ZoomScaled = number | [zoom: number, value: number][];

/** Fixes the drawing order of lines, which would otherwise be the order in which they mount. */
export type LineLevel = 'network' | 'casing' | 'route' | 'overlay' | 'symbols';

export interface MapLineProps {
  /** Unique within one map. */
  id: string;
  /** GeoJSON, which is sent to the renderer when its identity changes, or the URI of a bundled GeoJSON file. */
  shape: GeoJSON | string;
  level: LineLevel;
  color: string;
  widthPt: ZoomScaled;
  opacity?: number;
  /** Dash and gap lengths, in line widths. */
  dashPattern?: [dash: number, gap: number];
  /** The full width of a white line drawn at the 'casing' level. */
  casingWidthPt?: ZoomScaled;
  /** Repeats a direction chevron along the line, at the 'symbols' level. */
  hasChevrons?: boolean;
  /** Fills the shape's polygons. */
  fillColor?: string;
}

export interface MapMarkerProps {
  point: Coordinate;
  /** The part of the view that lies on point. Defaults to its centre. */
  anchor?: 'center' | 'top' | 'bottom';
  /** Lets presses through to whatever lies beneath it. */
  isInert?: boolean;
  /** One view, which is a Touchable unless isInert. It stays upright when the map rotates. */
  children: ReactElement;
}

/** The map, as components: @rnmapbox/maps on the phone. */
export interface MapRenderer {
  View: ComponentType<MapViewProps>;
  Line: ComponentType<MapLineProps>;
  Marker: ComponentType<MapMarkerProps>;
}
