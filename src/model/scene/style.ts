import type {
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import {TILE_CELLS} from '@/model/geo/mercator';
import type {
  Scene,
  SceneLayer,
  SceneSource,
  TiledSource,
} from '@/model/scene/types';

/** What shows until a tile is drawn. */
export const BLANK_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  layers: [
    {id: 'blank', type: 'background', paint: {'background-color': '#E9ECE6'}},
  ],
};

const LEVELS: Record<SceneLayer['type'], number> = {
  raster: 0,
  fill: 1,
  'fill-extrusion': 1,
  line: 1,
  circle: 2,
  symbol: 2,
};

/** Parts run bottom first, with pictures under lines, and pins and labels on top. */
export const composeScene = (parts: (Scene | undefined)[]): Scene => ({
  sources: Object.assign({}, ...parts.map(part => part?.sources)),
  layers: parts
    .flatMap(part => part?.layers ?? [])
    .sort((a, b) => LEVELS[a.type] - LEVELS[b.type]),
  credits: parts.flatMap(part => part?.credits ?? []),
  terrain: parts.findLast(part => part?.terrain)?.terrain,
});

/** What gives a source its tiles. Another `id` means other tiles. */
export const makerOf = (source: TiledSource) =>
  source.type === 'vector' ? source : source.painter;

/** The tiles that an engine may ask a source for. */
export const tileRangeOf = (source: TiledSource) => ({
  ...(source.type !== 'vector' && {tileSize: TILE_CELLS}),
  minzoom: makerOf(source).minZoom,
  maxzoom: makerOf(source).maxZoom,
});

export const specificationOf = (
  source: SceneSource,
  tileUrl: string,
): SourceSpecification =>
  source.type === 'geojson'
    ? source
    : {type: source.type, tiles: [tileUrl], ...tileRangeOf(source)};
