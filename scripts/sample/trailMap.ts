import type {Feature} from 'geojson';
import simplify from 'simplify-js';

import type {LatLon} from '@/model/geo/types';
import {positionOf} from '@/model/records/geometry';
import type {Spot} from '@scripts/sample/field';

const TOLERANCE_M = 0.8;

type Layout = {
  placeOf: (spot: Spot) => LatLon;
  peaks: (LatLon & {eleM: number; name: {en: string; ja: string}})[];
  lines: Record<
    'walk' | 'coneTrail' | 'ridgeTrail' | 'farmTrack' | 'river',
    Spot[]
  >;
  spots: Record<
    'trailhead' | 'castle' | 'hut' | 'spring' | 'camp' | 'village',
    Spot
  >;
};

const named = (en: string, ja: string) => ({name: en, 'name:ja': ja});

/** The island's paths and names, tagged as the real service tags them. */
export const trailMapOf = ({placeOf, peaks, lines, spots}: Layout) => {
  const point = (place: LatLon, properties: object): Feature => ({
    type: 'Feature',
    geometry: {type: 'Point', coordinates: positionOf(place).slice(0, 2)},
    properties,
  });
  const line = (way: Spot[], properties: object): Feature => ({
    type: 'Feature',
    geometry: {
      type: 'LineString',
      coordinates: simplify(
        way.map(([x, y]) => ({x, y})),
        TOLERANCE_M,
      ).map(({x, y}) => positionOf(placeOf([x, y])).slice(0, 2)),
    },
    properties,
  });
  const poi = (spot: Spot, kind: string, subclass: string, names = {}) =>
    point(placeOf(spot), {class: kind, subclass, rank: 1, ...names});
  const path = {class: 'path', subclass: 'path'};

  return {
    transportation: [
      ...[lines.walk, lines.coneTrail, lines.ridgeTrail].map(way =>
        line(way, path),
      ),
      line(lines.farmTrack, {class: 'track'}),
    ],
    transportation_name: [
      line(lines.walk, {
        ...path,
        ...named('Sample Trail', '見本登山道'),
        route_1_network: 'lwn',
      }),
    ],
    waterway: [
      line(lines.river, {class: 'stream', ...named('Sample Brook', '見本川')}),
    ],
    mountain_peak: peaks.map(({name, eleM, ...place}) =>
      point(place, {
        class: 'peak',
        ele: Math.round(eleM),
        ...named(name.en, name.ja),
      }),
    ),
    poi: [
      poi(spots.trailhead, 'parking', 'parking'),
      poi(spots.castle, 'castle', 'ruins', named('Sample Castle', '見本城跡')),
      poi(spots.hut, 'lodging', 'alpine_hut', named('Sample Hut', '見本小屋')),
      poi(spots.spring, 'drinking_water', 'drinking_water'),
      poi(
        spots.camp,
        'campsite',
        'camp_site',
        named('Sample Camp', '見本キャンプ場'),
      ),
    ],
    place: [
      point(placeOf(spots.village), {
        class: 'village',
        ...named('Sample Village', '見本村'),
      }),
    ],
  };
};
