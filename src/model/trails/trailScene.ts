import type {Scene, SceneLayer, VectorSource} from '@/model/scene/types';
import {TRAIL_SOURCE} from '@/model/trails/expressions';
import {GROUND_LAYERS} from '@/model/trails/groundLayers';
import {labelLayers} from '@/model/trails/labelLayers';
import type {NameLanguage} from '@/model/trails/places';
import {WAY_LAYERS} from '@/model/trails/wayLayers';
import type {Units} from '@/model/units/format';

export type TrailLook = {
  language: NameLanguage;
  units: Units;
  /** From 0 to 1. */
  opacity: number;
};

/** The layers of signs and place names, which a press may ask about. */
export const TRAIL_PRESS_LAYERS = [
  'summits',
  'landmarks',
  'signs',
  'towns-names',
  'villages',
  'localities',
  'lake-names',
].map(id => `${TRAIL_SOURCE}-${id}`);

const faded = (layer: SceneLayer, opacity: number) => {
  const paint: Record<string, unknown> = {...layer.paint};
  for (const part of layer.type === 'symbol'
    ? ['text', 'icon']
    : [layer.type]) {
    paint[`${part}-opacity`] = ['*', paint[`${part}-opacity`] ?? 1, opacity];
  }
  return {...layer, paint} as SceneLayer;
};

/** The hiking map. It has no ground of its own, and lies over any other. */
export const trailScene = (
  tiles: VectorSource,
  {language, units, opacity}: TrailLook,
): Scene => ({
  sources: {[TRAIL_SOURCE]: tiles},
  layers: [
    ...GROUND_LAYERS,
    ...WAY_LAYERS,
    ...labelLayers(language, units),
  ].map(layer => (opacity < 1 ? faded(layer, opacity) : layer)),
});
