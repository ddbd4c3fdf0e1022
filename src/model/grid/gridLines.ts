import {forward as toMgrs} from 'mgrs';
import proj4 from 'proj4';

import type {Bounds} from '@/model/geo/types';
import {zonesIn, type GridZone} from '@/model/grid/zones';

type Position = number[];

export type GridLine = {
  kind: 'easting' | 'northing' | 'zone';
  /** Longitude and latitude, from the south or the west. */
  path: Position[];
  /** Kilometres within the 100 km square, as an MGRS reference gives them. */
  label: string;
};

const STEPS = 4;

/** Cuts a nearly straight path to the span from `low` to `high` on an axis. */
export const cut = (
  path: Position[],
  axis: number,
  low: number,
  high: number,
) =>
  path.flatMap((to, index) => {
    const from = path[index - 1] ?? to;
    const edges = from[axis] < to[axis] ? [low, high] : [high, low];
    const crossings = edges
      .filter(edge => (from[axis] - edge) * (to[axis] - edge) < 0)
      .map(edge => {
        const share = (edge - from[axis]) / (to[axis] - from[axis]);
        return from.map((value, i) =>
          i === axis ? edge : value + share * (to[i] - value),
        );
      });
    return to[axis] >= low && to[axis] <= high ? [...crossings, to] : crossings;
  });

const linesOfZone = (zone: GridZone, part: Bounds, spacingM: number) => {
  const hemisphere = zone.south < 0 ? '+south' : '';
  const utm = proj4(
    `+proj=utm +zone=${zone.number} ${hemisphere} +datum=WGS84 +over`,
  );
  const meridian = Math.max(
    part.west,
    Math.min(part.east, 6 * zone.number - 183),
  );
  const rim = [part.west, meridian, part.east].flatMap(lon =>
    [part.south, part.north].map(lat => utm.forward([lon, lat])),
  );
  const [eastings, northings] = [0, 1].map(axis => {
    const values = rim.map(place => place[axis]);
    return [Math.min(...values), Math.max(...values)];
  });
  return (['easting', 'northing'] as const).flatMap(kind => {
    const [[first, last], [from, to]] =
      kind === 'easting' ? [eastings, northings] : [northings, eastings];
    const lines: GridLine[] = [];
    for (
      let at = Math.ceil(first / spacingM) * spacingM;
      at <= last;
      at += spacingM
    ) {
      const whole = Array.from({length: STEPS + 1}, (_, step) => {
        const along = from + ((to - from) * step) / STEPS;
        return utm.inverse(kind === 'easting' ? [at, along] : [along, at]);
      });
      const path = cut(
        cut(whole, 0, part.west, part.east),
        1,
        part.south,
        part.north,
      );
      const label = String((at / 1000) % 100).padStart(2, '0');
      if (path.length > 1) lines.push({kind, path, label});
    }
    return lines;
  });
};

/** Each zone's own lines, cut at its borders. With no spacing, borders alone. */
export const gridLines = (box: Bounds, spacingM?: number): GridLine[] =>
  zonesIn(box).flatMap(({zone, part}) => {
    const corners = [
      [zone.west, zone.north],
      [zone.west, zone.south],
      [zone.east, zone.south],
    ];
    const border: GridLine = {
      kind: 'zone',
      path: corners,
      label: zone.number + zone.band,
    };
    return [border, ...(spacingM ? linesOfZone(zone, part, spacingM) : [])];
  });

/** Where in a zone's part a name is tried, as shares across and down, best first. */
const NAME_SPOTS = [0.25, 0.5, 0.75, 0.05, 0.95].flatMap(down =>
  [0.5, 0.25, 0.75, 0.05, 0.95].map(across => ({across, down})),
);

/** Names each zone in a box, or each of its 100 km squares, at a place that `fits`. */
export const gridNames = (
  box: Bounds,
  hasSquare: boolean,
  fits: (at: Position) => boolean = () => true,
) => {
  const names = new Map<string, Position>();
  for (const {zone, part} of zonesIn(box)) {
    for (const {across, down} of NAME_SPOTS) {
      const at: [number, number] = [
        part.west + across * (part.east - part.west),
        part.north - down * (part.north - part.south),
      ];
      if (!fits(at)) continue;
      const square = hasSquare ? ` ${toMgrs(at, 1).slice(-4, -2)}` : '';
      const name = zone.number + zone.band + square;
      if (!names.has(name)) names.set(name, at);
    }
  }
  return [...names].map(([name, at]) => ({at, name}));
};
