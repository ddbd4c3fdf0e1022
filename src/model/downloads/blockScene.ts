import type {Feature, Position} from 'geojson';

import {BLOCK_ZOOM, BLOCKS_ACROSS} from '@/model/downloads/blocks';
import {
  latOfMercator,
  lonOfMercator,
  tileBounds,
  tilesIn,
  wrapColumn,
} from '@/model/geo/mercator';
import type {Bounds, TileId} from '@/model/geo/types';
import type {Scene, Viewport} from '@/model/scene/types';

/** Further out, a block is under 16 points wide. */
const GRID_MIN_ZOOM = 8;

type AreaStyle = {color: string; fillOpacity: number; width: number};

export const ringOf = ({west, south, east, north}: Bounds): Position[] => [
  [west, north],
  [east, north],
  [east, south],
  [west, south],
  [west, north],
];

/** Joins unit steps along one axis into runs, as [first, past the last]. */
const runsOf = (steps: number[]) => {
  const runs: [number, number][] = [];
  for (const step of steps.sort((a, b) => a - b)) {
    const last = runs.at(-1);
    if (last?.[1] === step) last[1]++;
    else runs.push([step, step + 1]);
  }
  return runs;
};

const cornerAt = (x: number, y: number): Position => [
  lonOfMercator(x / BLOCKS_ACROSS),
  latOfMercator(y / BLOCKS_ACROSS),
];

/** The sides that have no neighbour, joined into straight lines. */
export const outlineOf = (blocks: TileId[]) => {
  const cells = new Set(blocks.map(({x, y}) => y * BLOCKS_ACROSS + x));
  const has = (x: number, y: number) =>
    cells.has(y * BLOCKS_ACROSS + wrapColumn(x, BLOCK_ZOOM));
  const [rows, columns] = [
    new Map<number, number[]>(),
    new Map<number, number[]>(),
  ];
  const add = (lines: typeof rows, line: number, step: number) => {
    if (!lines.get(line)?.push(step)) lines.set(line, [step]);
  };
  for (const {x, y} of blocks) {
    if (!has(x, y - 1)) add(rows, y, x);
    if (!has(x, y + 1)) add(rows, y + 1, x);
    if (!has(x - 1, y)) add(columns, x, y);
    if (!has(x + 1, y)) add(columns, x + 1, y);
  }
  return [
    ...[...rows].flatMap(([y, xs]) =>
      runsOf(xs).map(run => run.map(x => cornerAt(x, y))),
    ),
    ...[...columns].flatMap(([x, ys]) =>
      runsOf(ys).map(run => run.map(y => cornerAt(x, y))),
    ),
  ];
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
