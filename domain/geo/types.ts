/** A WGS84 position in degrees, in GeoJSON order. */
export type Coordinate = [longitude: number, latitude: number];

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
