import type {Bounds, LatLon} from '@/model/geo/types';
import type {TileSet} from '@/model/tiles/types';

export const SAMPLE_ISLAND = {
  lat: 30,
  lon: 160,
  zoom: 13,
  bounds: {west: 159.97, south: 29.97, east: 160.03, north: 30.03},
};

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
  bounds: SAMPLE_ISLAND.bounds,
  keeping: 'view',
  attribution: '',
};

export const SAMPLE_PEAKS: (LatLon & {
  eleM: number;
  name: {en: string; ja: string};
})[] = [];
