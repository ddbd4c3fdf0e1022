import type {Feature, MultiLineString, MultiPolygon} from 'geojson';

import {
  BLOCKS_ACROSS,
  boundsOfRange,
  type BlockRange,
} from '@/model/downloads/blocks';
import {outlineOf, ringOf} from '@/model/downloads/blockScene';
import type {TileId} from '@/model/geo/types';
import {HATCH_RGB} from '@/model/scene/hatch';
import {LABEL_FONT, type Scene} from '@/model/scene/types';

const LAST = BLOCKS_ACROSS - 1;
const VEIL = `rgb(${HATCH_RGB.join()})`;
/** Closer in, tiles that are not stored are hatched and those that are cached are sharp. */
const VEIL_OPACITY_BY_ZOOM = [12.5, 0.55, 14.5, 0.2];

/** The rest of the world, as rectangles that do not overlap. */
export const rangesOutside = (blocks: TileId[]) => {
  const sorted = [...blocks].sort((a, b) => a.y - b.y || a.x - b.x);
  const ranges: BlockRange[] = [];
  const add = (left: number, top: number, right: number, bottom: number) => {
    if (left <= right && top <= bottom) ranges.push({left, top, right, bottom});
  };
  let last = {x: LAST, y: -1};
  for (const block of [...sorted, {x: 0, y: BLOCKS_ACROSS}]) {
    if (block.y === last.y) add(last.x + 1, block.y, block.x - 1, block.y);
    else {
      add(last.x + 1, last.y, LAST, last.y);
      add(0, last.y + 1, LAST, block.y - 1);
      add(0, block.y, block.x - 1, block.y);
    }
    last = block;
  }
  return ranges;
};

const featureOf = (geometry: MultiLineString | MultiPolygon): Feature => ({
  type: 'Feature',
  properties: {},
  geometry,
});

/**
 * For a map with no signal: a labelled line round the stored blocks, and a veil
 * over the rest. Their overview reaches far beyond them, and would look stored.
 */
export const edgeScene = (
  blocks: TileId[],
  color: string,
  label: string,
): Scene => {
  const outside = rangesOutside(blocks).map(range => [
    ringOf(boundsOfRange(range)),
  ]);
  const features = [
    featureOf({type: 'MultiPolygon', coordinates: outside}),
    featureOf({type: 'MultiLineString', coordinates: outlineOf(blocks)}),
  ];
  const source = 'stored-edge';
  return {
    sources: {
      [source]: {type: 'geojson', data: {type: 'FeatureCollection', features}},
    },
    layers: [
      {
        id: 'stored-edge-veil',
        type: 'fill',
        source,
        filter: ['==', '$type', 'Polygon'],
        paint: {
          'fill-color': VEIL,
          'fill-opacity': [
            'interpolate',
            ['linear'],
            ['zoom'],
            ...VEIL_OPACITY_BY_ZOOM,
          ],
          'fill-antialias': false,
        },
      },
      {
        id: 'stored-edge-line',
        type: 'line',
        source,
        filter: ['==', '$type', 'LineString'],
        layout: {'line-cap': 'square'},
        paint: {'line-color': color, 'line-width': 2},
      },
      {
        id: 'stored-edge-label',
        type: 'symbol',
        source,
        filter: ['==', '$type', 'LineString'],
        layout: {
          'symbol-placement': 'line',
          'symbol-spacing': 400,
          'text-field': label,
          'text-font': LABEL_FONT,
          'text-size': 12,
        },
        paint: {
          'text-color': color,
          'text-halo-color': '#FFFFFF',
          'text-halo-width': 2,
        },
      },
    ],
  };
};
