import type {Feature, Position} from 'geojson';

import {BLOCK_ZOOM, BLOCKS_ACROSS} from '@/model/downloads/blocks';
import {tileBounds, tileKey, tilesIn, wrapColumn} from '@/model/geo/mercator';
import type {Bounds, TileId} from '@/model/geo/types';
import type {Scene, Viewport} from '@/model/scene/types';

/** Further out, a block is under 16 points wide. */
const GRID_MIN_ZOOM = 8;

type AreaStyle = {color: string; fillOpacity: number; width: number};

const ringOf = ({west, south, east, north}: Bounds): Position[] => [
  [west, north],
  [east, north],
  [east, south],
  [west, south],
  [west, north],
];

/** To the neighbours across a ring's sides, in its order. */
const SIDES = [
  [0, -1],
  [1, 0],
  [0, 1],
  [-1, 0],
];

const outlineOf = (blocks: TileId[]) => {
  const keys = new Set(blocks.map(tileKey));
  return blocks.flatMap(({z, x, y}) => {
    const ring = ringOf(tileBounds({z, x, y}));
    return SIDES.flatMap(([east, south], side) =>
      keys.has(tileKey({z, x: wrapColumn(x + east, z), y: y + south}))
        ? []
        : [ring.slice(side, side + 2)],
    );
  });
};

const sceneOf = (
  id: string,
  boxes: Bounds[],
  lines: Position[][],
  {color, fillOpacity, width}: AreaStyle,
): Scene => {
  const polygons = boxes.map(box => [ringOf(box)]);
  const features = [
    {type: 'MultiPolygon' as const, coordinates: polygons},
    {type: 'MultiLineString' as const, coordinates: lines},
  ]
    .filter(({coordinates}) => coordinates.length > 0)
    .map((geometry): Feature => ({type: 'Feature', properties: {}, geometry}));
  return {
    sources: {
      [id]: {type: 'geojson', data: {type: 'FeatureCollection', features}},
    },
    layers: [
      {
        id: `${id}-fill`,
        type: 'fill',
        source: id,
        filter: ['==', '$type', 'Polygon'],
        paint: {
          'fill-color': color,
          'fill-opacity': fillOpacity,
          'fill-antialias': false,
        },
      },
      {
        id: `${id}-line`,
        type: 'line',
        source: id,
        filter: ['==', '$type', 'LineString'],
        layout: {'line-cap': 'square'},
        paint: {'line-color': color, 'line-width': width},
      },
    ],
  };
};

/** Blocks as one tinted area with an outline. */
export const blocksScene = (id: string, blocks: TileId[], style: AreaStyle) =>
  sceneOf(id, blocks.map(tileBounds), outlineOf(blocks), style);

export const boxScene = (id: string, box: Bounds, style: AreaStyle) =>
  sceneOf(id, [box], [ringOf(box)], style);

/** The lines between blocks, over the view and a view's width around it. */
export const gridScene = (viewport: Viewport | null, color: string) => {
  const lines: Position[][] = [];
  if (viewport && viewport.zoom >= GRID_MIN_ZOOM) {
    const {west, south, east, north} = viewport.bounds;
    const [left, right] = [2 * west - east, 2 * east - west];
    const [bottom, top] = [2 * south - north, 2 * north - south];
    const step = 360 / BLOCKS_ACROSS;
    for (let lon = Math.ceil(left / step) * step; lon < right; lon += step) {
      lines.push([bottom, top].map(lat => [lon, lat]));
    }
    const column = {west, east: west, south: bottom, north: top};
    for (const block of tilesIn(column, BLOCK_ZOOM)) {
      lines.push([left, right].map(lon => [lon, tileBounds(block).north]));
    }
  }
  return sceneOf('block-grid', [], lines, {color, fillOpacity: 0, width: 1});
};
