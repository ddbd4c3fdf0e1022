import {Mesh, type CellWindow, type MeshCode} from '@/model/elevation/types';
import {
  boundsOfWindow,
  windowAtZoom,
  windowOfTile,
} from '@/model/elevation/windows';
import {contains, overlaps} from '@/model/geo/bounds';
import {JAPAN} from '@/model/geo/japan';
import type {Bounds, TileId} from '@/model/geo/types';
import {SAMPLE_TILES, SAMPLE_WATERS} from '@/model/sample/island';
import type {TileSet} from '@/model/tiles/types';

/** Its zooms count cells, 256 to a tile, whatever the size of its files. */
export type HeightSource = {
  set: TileSet;
  mesh: MeshCode;
  encoding: 'gsi' | 'terrarium';
  /** 1 for files of 512 pixels, which hold four tiles of the next zoom. */
  zoomShift: 0 | 1;
  minZoom: number;
  maxZoom: number;
  /** From this zoom on it may be enlarged without limit. */
  fullZoom: number;
  /** Covers part of the land, and gives way to the next below `fullZoom`. */
  isPartial: boolean;
};

const gsiSet = (id: string, maxZoom: number): TileSet => ({
  id,
  tileUrlTemplate: `https://cyberjapandata.gsi.go.jp/xyz/${id}/{z}/{x}/{y}.png`,
  kind: 'dem',
  minZoom: 1,
  maxZoom,
  bounds: JAPAN,
  keeping: 'download',
  attribution: '地理院タイルを加工して作成',
});

const wholeSurvey = (set: TileSet, mesh: MeshCode): HeightSource => ({
  set,
  mesh,
  encoding: 'gsi',
  zoomShift: 0,
  minZoom: set.minZoom,
  maxZoom: set.maxZoom,
  fullZoom: set.maxZoom,
  isPartial: false,
});

/** Below it a cell is over 100 m wide, and a fine survey adds nothing. */
export const FINE_SURVEY_MIN_ZOOM = 11;

const partialSurvey = (set: TileSet, mesh: MeshCode, fullZoom: number) => ({
  ...wholeSurvey(set, mesh),
  minZoom: FINE_SURVEY_MIN_ZOOM,
  fullZoom,
  isPartial: true,
});

const WORLD: HeightSource = {
  set: {
    id: 'mapterhorn',
    tileUrlTemplate: 'https://tiles.mapterhorn.com/{z}/{x}/{y}.webp',
    kind: 'dem',
    minZoom: 0,
    maxZoom: 17,
    keeping: 'download',
    attribution: '© Mapterhorn',
  },
  mesh: Mesh.world,
  encoding: 'terrarium',
  zoomShift: 1,
  minZoom: 0,
  maxZoom: 18,
  fullZoom: 13,
  isPartial: false,
};

const IN_JAPAN: HeightSource[] = [
  partialSurvey(gsiSet('dem1a_png', 17), Mesh.m1, 15),
  partialSurvey(gsiSet('dem5a_png', 15), Mesh.m5, 14),
  partialSurvey(gsiSet('dem5b_png', 15), Mesh.m5, 14),
  partialSurvey(gsiSet('dem5c_png', 15), Mesh.m5, 14),
  wholeSurvey(gsiSet('dem_png', 14), Mesh.m10),
  // Its finer zooms would only repeat the national surveys.
  {...WORLD, maxZoom: WORLD.fullZoom},
];
const IN_SAMPLE = [wholeSurvey(SAMPLE_TILES, Mesh.generated)];

export const heightSetOf = (id: string) =>
  IN_JAPAN.find(({set}) => set.id === id)?.set;

/** The sources of an area, finest first. */
export const sourcesIn = (box: Bounds): HeightSource[] => {
  const isInSample =
    contains(SAMPLE_WATERS, {lat: box.north, lon: box.west}) &&
    contains(SAMPLE_WATERS, {lat: box.south, lon: box.east}) &&
    box.east - box.west < 180;
  if (isInSample) return IN_SAMPLE;
  return overlaps(JAPAN, box) ? IN_JAPAN : [WORLD];
};

export const sourcesOf = (window: CellWindow) =>
  sourcesIn(boundsOfWindow(window)).filter(({minZoom}) => minZoom <= window.z);

/** The zooms that may answer for a tile of zoom `z`, finest first. */
export const zoomsToTry = (source: HeightSource, z: number) => {
  const finest = Math.min(z, source.maxZoom);
  const coarsest = source.isPartial
    ? Math.min(finest, source.fullZoom)
    : source.minZoom;
  const zooms: number[] = [];
  for (let zoom = finest; zoom >= coarsest; zoom--) zooms.push(zoom);
  return zooms;
};

/** A tile's cells, or those of the last zoom that any source has there. */
export const cellsOfTile = (tile: TileId): CellWindow => {
  const window = windowOfTile(tile);
  const [finest] = sourcesIn(boundsOfWindow(window));
  return windowAtZoom(window, Math.min(tile.z, finest.maxZoom));
};
