import places from '@/assets/sample/places.json';
import {centreOf} from '@/model/geo/bounds';
import {tileBounds} from '@/model/geo/mercator';
import type {Bounds, TileId} from '@/model/geo/types';
import type {TileSet} from '@/model/tiles/types';

/** The generated island fills this one tile. */
export const SAMPLE_BLOCK: TileId = {z: 13, x: 7736, y: 3379};

const bounds = tileBounds(SAMPLE_BLOCK);

export const SAMPLE_ISLAND = {...centreOf(bounds), zoom: 13, bounds};

/** Open Pacific with no real ground, where no service is asked for heights. */
export const SAMPLE_WATERS: Bounds = {
  west: 154.6,
  south: 25,
  east: 169,
  north: 37,
};

export const SAMPLE_TILES: TileSet = {
  id: 'sample',
  tileUrlTemplate: '',
  kind: 'dem',
  minZoom: 0,
  maxZoom: 16,
  bounds,
  keeping: 'view',
  attribution: '',
};

export const SAMPLE_PEAKS = places.peaks;
export const SAMPLE_POINTS = places.points;
