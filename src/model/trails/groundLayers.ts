import type {SceneLayer} from '@/model/scene/types';
import {
  all,
  byZoom,
  from,
  isForm,
  lookUp,
  not,
  tagIs,
  type Expression,
} from '@/model/trails/expressions';

export const WATER_INK = '#1F74BD';
const WATER_FILL = '#A9D3F0';
const ROCK_INK = '#4A423C';

const IS_OPEN_AIR = not(tagIs('brunnel', 'tunnel'));
const IS_RIVER = tagIs('class', 'river', 'canal');
const IS_CLIFF = all(isForm('LineString'), tagIs('class', 'cliff'));

const riverOrStream = (river: number, stream: number): Expression => [
  'case',
  IS_RIVER,
  river,
  stream,
];

/** Land cover is a wash, so that the relief stays the picture. */
export const GROUND_LAYERS: SceneLayer[] = [
  {
    ...from('cover', 'landcover'),
    type: 'fill',
    filter: tagIs('class', 'wood', 'ice', 'wetland'),
    paint: {
      'fill-antialias': false,
      'fill-color': lookUp(
        ['get', 'class'],
        {wood: 'rgba(84, 160, 60, 0.16)', ice: 'rgba(214, 238, 252, 0.62)'},
        'rgba(70, 160, 190, 0.2)',
      ),
    },
  },
  {
    ...from('towns', 'landuse'),
    type: 'fill',
    maxzoom: 14,
    filter: tagIs('class', 'residential', 'commercial', 'industrial', 'retail'),
    paint: {
      'fill-antialias': false,
      'fill-color': byZoom({
        12: 'rgba(110, 95, 90, 0.2)',
        14: 'rgba(110, 95, 90, 0.16)',
      }),
    },
  },
  {
    ...from('streams', 'waterway'),
    type: 'line',
    filter: all(IS_OPEN_AIR, tagIs('class', 'river', 'canal', 'stream')),
    paint: {
      'line-color': '#3A8FD3',
      'line-width': byZoom({
        8: riverOrStream(0.8, 0.4),
        13: riverOrStream(1.8, 0.8),
        18: riverOrStream(5, 2.4),
      }),
      'line-opacity': ['case', ['==', ['get', 'intermittent'], 1], 0.55, 1],
    },
  },
  {
    ...from('water', 'water'),
    type: 'fill',
    // The relief draws the sea, and its coast is the truer.
    filter: all(IS_OPEN_AIR, not(tagIs('class', 'ocean', 'swimming_pool'))),
    paint: {'fill-color': WATER_FILL, 'fill-outline-color': '#3A8FD3'},
  },
  {
    ...from('buildings', 'building'),
    type: 'fill',
    minzoom: 14,
    paint: {
      'fill-antialias': false,
      'fill-color': byZoom({
        14: 'rgba(70, 62, 60, 0.36)',
        15: 'rgba(70, 62, 60, 0.48)',
      }),
    },
  },
  {
    ...from('cliffs', 'mountain_peak'),
    type: 'line',
    minzoom: 13,
    filter: IS_CLIFF,
    paint: {
      'line-color': ROCK_INK,
      'line-width': byZoom({13: 0.5, 17: 1.2}),
      'line-opacity': 0.6,
    },
  },
  {
    ...from('cliff-teeth', 'mountain_peak'),
    type: 'line',
    minzoom: 13,
    filter: IS_CLIFF,
    // OpenStreetMap draws a cliff with its foot on the right.
    paint: {
      'line-color': ROCK_INK,
      'line-width': byZoom({13: 2.4, 17: 5}),
      'line-offset': byZoom({13: 1.2, 17: 2.5}),
      'line-dasharray': [0.25, 0.9],
      'line-opacity': 0.6,
    },
  },
];
