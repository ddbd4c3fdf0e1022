import type {VectorTileFeature} from '@mapbox/vector-tile';

import {createPacer, type Job} from '@/model/async/pacer';
import {latOfMercator, lonOfMercator} from '@/model/geo/mercator';
import {distanceM, wrapDegrees} from '@/model/geo/sphere';
import type {LatLon, TileId} from '@/model/geo/types';
import {openLayer} from '@/model/search/openLayer';
import type {FeatureKind, Place} from '@/model/search/types';
import {layersOf} from '@/model/trails/mergeLayers';
import {placeKindOf, placeNameOf, type Tags} from '@/model/trails/places';

/** The layers with names, and what a feature is when no rule of the map fits. */
const NAMED_LAYERS: Record<string, FeatureKind> = {
  mountain_peak: 'peak',
  place: 'other',
  poi: 'other',
  water_name: 'lake',
  waterway: 'river',
  transportation_name: 'road',
  park: 'park',
  aerodrome_label: 'other',
};
const POLYGON = 3;
const FEATURES_PER_PAUSE = 16;
/** OpenStreetMap holds up to three marked routes' names on a way. */
const ROUTE_NAME_TAGS = ['route_1_name', 'route_2_name', 'route_3_name'];

export type TilePlace = Place & {tags: Tags; isLine: boolean};

/** The middle vertex of the longest part, so that it lies on a line. */
const anchorOf = (feature: VectorTileFeature, {z, x, y}: TileId) => {
  const part = feature
    .loadGeometry()
    .reduce((a, b) => (b.length > a.length ? b : a), []);
  const vertex = part[part.length >> 1];
  return (
    vertex && {
      lat: latOfMercator((y + vertex.y / feature.extent) / 2 ** z),
      lon: wrapDegrees(lonOfMercator((x + vertex.x / feature.extent) / 2 ** z)),
    }
  );
};

const kindOf = (layer: string, tags: Tags) =>
  placeKindOf(layer, tags) ??
  (tags.class === 'aerialway' ? 'cableway' : (NAMED_LAYERS[layer] ?? 'other'));

/** Its names are empty where it has none, as a spring often has not. */
export const placeOfFeature = (
  layer: string,
  tags: Tags,
  {lat, lon}: LatLon,
): Place => {
  const name = String(tags.name ?? '');
  return {
    lat,
    lon,
    kind: kindOf(layer, tags),
    name,
    names: {
      en: placeNameOf(tags, 'en') || name,
      ja: placeNameOf(tags, 'ja') || name,
    },
    eleM: typeof tags.ele === 'number' ? tags.ele : undefined,
  };
};

/** A way's own name, and the name of each marked route along it. */
const namedTagsOf = (tags: Tags): Tags[] => [
  ...(tags.name ? [tags] : []),
  ...ROUTE_NAME_TAGS.filter(tag => tags[tag] && tags.class === 'path').map(
    tag => ({name: tags[tag], class: 'path'}),
  ),
];

/** Everything named in a vector tile, its buffer included. Throws if it is damaged. */
export const readTilePlaces = async (
  bytes: Uint8Array,
  tile: TileId,
  job?: Job,
) => {
  const pace = createPacer(job);
  const layers = layersOf(bytes);
  const places: TilePlace[] = [];
  for (const layer of Object.keys(NAMED_LAYERS)) {
    const encoded = layers.get(layer);
    if (!encoded) continue;
    const features = await openLayer(encoded, pace);
    for (let at = 0; at < features.length; at++) {
      if (at % FEATURES_PER_PAUSE === 0) await pace();
      const feature = features.feature(at);
      // An area's name is also on a point inside it.
      if (feature.type === POLYGON) continue;
      for (const tags of namedTagsOf(feature.properties)) {
        const anchor = anchorOf(feature, tile);
        if (!anchor) continue;
        const place = placeOfFeature(layer, tags, anchor);
        places.push(Object.assign(place, {tags, isLine: feature.type > 1}));
      }
    }
  }
  return places;
};

type PressedFeature = {
  sourceLayer?: string;
  properties: Record<string, unknown>;
  place?: LatLon;
};

/** The nearest of the trail map's signs under a finger. */
export const signAt = (press: LatLon, features: PressedFeature[]) =>
  features
    .flatMap(({sourceLayer, properties, place = press}) =>
      sourceLayer ? [placeOfFeature(sourceLayer, properties, place)] : [],
    )
    .sort((a, b) => distanceM(press, a) - distanceM(press, b))
    .at(0);
