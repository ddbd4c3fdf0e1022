import type {Color} from '@maplibre/maplibre-gl-style-spec';

import {styleReader} from '@/model/printing/styleValues';
import type {SceneLayer} from '@/model/scene/types';
import {GROUND_LAYERS} from '@/model/trails/groundLayers';
import type {Tags} from '@/model/trails/places';
import {WAY_LAYERS} from '@/model/trails/wayLayers';

const ZOOM = 15;

const way = (tags: Tags) => ({transportation: tags});
const PATH = {class: 'path', subclass: 'path'};

/** A typical feature for each entry, by the tile layers that would hold it. */
const EXAMPLES = {
  route: {...way(PATH), transportation_name: {route_1_network: 'rwn'}},
  path: way(PATH),
  closed: way({...PATH, access: 'no'}),
  steps: way({...PATH, subclass: 'steps'}),
  footway: way({...PATH, subclass: 'footway', surface: 'paved'}),
  track: way({class: 'track'}),
  road: way({class: 'minor'}),
  main_road: way({class: 'primary'}),
  tunnel: way({class: 'primary', brunnel: 'tunnel'}),
  railway: way({class: 'rail'}),
  lift: way({class: 'aerialway'}),
  cliff: {mountain_peak: {class: 'cliff'}},
  stream: {waterway: {class: 'stream'}},
  lake: {water: {class: 'lake'}},
  glacier: {landcover: {class: 'ice'}},
  forest: {landcover: {class: 'wood'}},
  wetland: {landcover: {class: 'wetland'}},
  building: {building: {}},
} satisfies Record<string, Record<string, Tags>>;

/** In screen points. A tint has no width, and fills its swatch. */
export type Stroke = {
  color: string;
  width?: number;
  offset: number;
  dashes?: number[];
};

const strokesOf = (layer: SceneLayer, properties?: Tags): Stroke[] => {
  const style =
    properties && styleReader(layer, ZOOM)({form: 'LineString', properties});
  if (!style) return [];
  const [red, green, blue, alpha] = style.value<Color>(
    `${layer.type}-color`,
  ).rgb;
  const levels = [red, green, blue].map(level => Math.round(255 * level));
  const opacity = alpha * style.value<number>(`${layer.type}-opacity`);
  const color = `rgba(${levels.join()},${opacity})`;
  if (layer.type !== 'line') return [{color, offset: 0}];
  const width = style.value<number>('line-width');
  const dashes = style.value<number[] | undefined>('line-dasharray');
  const offset = style.value<number>('line-offset');
  return [{color, width, offset, dashes: dashes?.map(dash => dash * width)}];
};

/** Drawn by the map's own layers, so that the two cannot differ. */
export const legendSwatches = () =>
  Object.entries<Record<string, Tags>>(EXAMPLES).map(([name, example]) => ({
    name: name as keyof typeof EXAMPLES,
    strokes: [...GROUND_LAYERS, ...WAY_LAYERS].flatMap(layer =>
      strokesOf(layer, example[layer['source-layer'] ?? '']),
    ),
  }));
