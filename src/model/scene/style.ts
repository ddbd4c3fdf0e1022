import type {
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import {TILE_CELLS} from '@/model/geo/mercator';
import type {
  PaintedSource,
  Scene,
  SceneLayer,
  SceneSource,
} from '@/model/scene/types';

/** What shows until a tile is drawn. */
export const BLANK_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  layers: [
    {id: 'blank', type: 'background', paint: {'background-color': '#E9ECE6'}},
  ],
};

const isPicture = ({type}: SceneLayer) => Number(type === 'raster');

/** Parts run bottom first, but every picture lies under all lines and labels. */
export const composeScene = (parts: (Scene | undefined)[]): Scene => ({
  sources: Object.assign({}, ...parts.map(part => part?.sources)),
  layers: parts
    .flatMap(part => part?.layers ?? [])
    .sort((a, b) => isPicture(b) - isPicture(a)),
  credits: parts.flatMap(part => part?.credits ?? []),
  terrain: parts.findLast(part => part?.terrain)?.terrain,
});

/** The tiles that an engine may ask a painter for. */
export const tileRangeOf = ({painter: {minZoom, maxZoom}}: PaintedSource) => ({
  tileSize: TILE_CELLS,
  minzoom: minZoom,
  maxzoom: maxZoom,
});

export const specificationOf = (
  source: SceneSource,
  tileUrl: string,
): SourceSpecification =>
  source.type === 'geojson'
    ? source
    : {type: source.type, tiles: [tileUrl], ...tileRangeOf(source)};
