import type {Feature} from 'geojson';

import type {Bounds} from '@/model/geo/types';
import type {Outline} from '@/model/records/types';
import type {Viewport} from '@/model/scene/types';
import {iconOfSymbol} from '@/model/trails/symbols';

/** Two lines, in half-width characters. */
const MAX_LABEL_WIDTH = 36;

/** The view and a margin, on a grid so that a small pan asks for the same box. */
export const boxToLoad = ({bounds, zoom}: Viewport): Bounds => {
  const cellDeg = 90 / 2 ** Math.floor(zoom);
  const below = (degrees: number) =>
    Math.floor(degrees / cellDeg - 1) * cellDeg;
  const above = (degrees: number) => Math.ceil(degrees / cellDeg + 1) * cellDeg;
  return {
    west: below(bounds.west),
    south: below(bounds.south),
    east: above(bounds.east),
    north: above(bounds.north),
  };
};

const labelOf = (name: string) => {
  if (name.length * 2 <= MAX_LABEL_WIDTH) return name;
  let [label, width] = ['', 0];
  for (const character of name) {
    width += character >= '\u2E80' ? 2 : 1;
    if (width > MAX_LABEL_WIDTH) return `${label}…`;
    label += character;
  }
  return label;
};

export const featureOfOutline = (outline: Outline): Feature => ({
  type: 'Feature',
  geometry: outline.geometry,
  properties: {
    id: outline.id,
    kind: outline.kind,
    label: labelOf(outline.name),
    ...(outline.symbol && {icon: iconOfSymbol(outline.symbol) ?? ''}),
    // The layers fill in the rest, since every property is copied to the engine.
    ...outline.style,
  },
});
