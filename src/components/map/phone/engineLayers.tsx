import type {ComponentType} from 'react';

import {
  CircleLayer,
  FillExtrusionLayer,
  FillLayer,
  LineLayer,
  RasterLayer,
  SymbolLayer,
} from '@rnmapbox/maps';

import {BLANK_STYLE, tileRangeOf} from '@/model/scene/style';
import type {SceneLayer} from '@/model/scene/types';
import {stagedPathOf} from '@/model/staging/stage';
import type {Mount} from '@/model/staging/stagedSource';
import {GLYPHS_PATH} from '@/services/mapEngine/stageGlyphs';

const COMPONENTS = {
  circle: CircleLayer,
  fill: FillLayer,
  'fill-extrusion': FillExtrusionLayer,
  line: LineLayer,
  raster: RasterLayer,
  symbol: SymbolLayer,
};

const ANCHORS = 128;

export const anchorId = (depth: number) =>
  `anchor-${Math.min(depth, ANCHORS - 1)}`;

/**
 * The engine stacks layers in the order that they arrive. Each is therefore put
 * just below a hidden anchor that marks its place in the scene.
 */
export const anchoredStyle = (stagingUri: string) =>
  JSON.stringify({
    ...BLANK_STYLE,
    glyphs: `${stagingUri}/${GLYPHS_PATH}`,
    layers: [
      ...BLANK_STYLE.layers,
      ...Array.from({length: ANCHORS}, (_, depth) => ({
        id: anchorId(depth),
        type: 'background',
        layout: {visibility: 'none'},
      })),
    ],
  });

export const sourcePropsOf = (
  {id, folder, source}: Mount,
  stagingUri: string,
) => {
  const {minzoom, maxzoom, ...size} = tileRangeOf(source);
  return {
    id,
    tileUrlTemplates: [`${stagingUri}/${folder}/${stagedPathOf(source)}`],
    minZoomLevel: minzoom,
    maxZoomLevel: maxzoom,
    ...size,
  };
};

export type PlacedLayer = {layer: SceneLayer; depth: number};

/** A layer that moves is a new one to the engine. */
export const engineLayerId = ({layer, depth}: PlacedLayer) =>
  `${layer.id}@${depth}`;

const camelCased = (properties: object) =>
  Object.fromEntries(
    Object.entries(properties).map(([name, value]) => [
      name.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );

/** A source's children. It hands each its own id, so they cannot be wrapped. */
export const layerElements = (layers: PlacedLayer[], idPrefix = '') =>
  layers.map(placed => {
    const {type, paint, layout, filter, minzoom, maxzoom} = placed.layer;
    const Layer = COMPONENTS[type] as ComponentType<
      {id: string} & Record<string, unknown>
    >;
    const id = idPrefix + engineLayerId(placed);
    return (
      <Layer
        key={id}
        id={id}
        sourceLayerID={placed.layer['source-layer']}
        belowLayerID={anchorId(placed.depth)}
        filter={filter}
        minZoomLevel={minzoom}
        maxZoomLevel={maxzoom}
        style={camelCased({...layout, ...paint})}
      />
    );
  });
