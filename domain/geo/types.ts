/** A WGS84 position in degrees, in GeoJSON order. */
export type Coordinate = [longitude: number, latitude: number];

/** A coordinate that may have further values, such as a time. */
export type Vertex = readonly [longitude: number, latitude: number, ...rest: number[]];

export interface LineString {
  type: 'LineString';
  coordinates: Coordinate[];
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}
