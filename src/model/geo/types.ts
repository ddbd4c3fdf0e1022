export type LatLon = {lat: number; lon: number};

/** Degrees. `east` passes 180 where the box crosses the antimeridian. */
export type Bounds = {west: number; south: number; east: number; north: number};

/** A Web Mercator tile; rows count from the north. */
export type TileId = {z: number; x: number; y: number};
