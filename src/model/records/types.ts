import type {Geometry} from 'geojson';

import type {Bounds, LatLon} from '@/model/geo/types';

/** Times are milliseconds since 1970 and heights are above sea level. */
type ItemBase = {
  id: string;
  /** Null is the top of the tree. */
  folderId: string | null;
  name: string;
  note: string;
  sort: number;
  isVisible: boolean;
  createdAt: number;
  /** An imported GeoJSON feature's own properties, kept for export. */
  properties?: Record<string, unknown>;
};

export type ItemStyle = {
  /** `#rrggbb`. */
  color?: string;
  opacity?: number;
  width?: number;
  isDashed?: boolean;
  fillColor?: string;
  fillOpacity?: number;
};

export type Folder = ItemBase & {kind: 'folder'};

export type Point = ItemBase &
  LatLon & {
    kind: 'point';
    ele?: number;
    time?: number;
    symbol?: string;
    style?: ItemStyle;
  };

export type GapCause =
  'pause' | 'restart' | 'locationOff' | 'poorSignal' | 'noSignal';

export type TrackPoint = LatLon & {
  /** No line joins points of different segments. */
  segment: number;
  ele?: number;
  time?: number;
  speedMs?: number;
  accuracyM?: number;
  /** Why the recorder kept no point for a while before this one. */
  gapCause?: GapCause;
};

export type Track = ItemBase & {
  kind: 'track';
  state: 'recording' | 'paused' | 'done';
  isSimulated?: boolean;
  style?: ItemStyle;
  points: TrackPoint[];
};

export type RoutePoint = LatLon & {
  name?: string;
  ele?: number;
  time?: number;
  /** Only bends the line, and is no waypoint. */
  isShape?: boolean;
  /** At a fork, the bearings of the ways that the route does not take. */
  branches?: number[];
};

export type Route = ItemBase & {
  kind: 'route';
  style?: ItemStyle;
  points: RoutePoint[];
};

export type Shape = ItemBase & {
  kind: 'shape';
  geometry: Geometry | null;
  style: ItemStyle;
  source: 'drawn' | 'imported';
};

export type Item = Folder | Point | Track | Route | Shape;
export type ItemKind = Item['kind'];

/** What a list needs, without the geometry. */
export type ItemSummary = Omit<ItemBase, 'properties'> & {
  kind: ItemKind;
  style?: ItemStyle;
  bounds?: Bounds;
  distanceM?: number;
  startedAt?: number;
  endedAt?: number;
  state?: Track['state'];
  isSimulated?: boolean;
};

/** A simplified part of an item, for the map. */
export type Outline = Pick<ItemSummary, 'id' | 'kind' | 'name' | 'style'> & {
  symbol?: string;
  geometry: Geometry;
};

export type Photo = {
  id: string;
  pointId: string;
  /** Relative, in the photo file store. */
  path: string;
  takenAt?: number;
};
