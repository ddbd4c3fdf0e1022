import {GARMIN_COLOURS} from '@/model/formats/garminColours';
import {gdbSeconds, ICONS} from '@/model/formats/gdb/layout';
import {waypointKey} from '@/model/formats/gdb/writeGdb';
import {CONTROL_CHARACTERS} from '@/model/formats/output';
import type {ExportChoice, Format} from '@/model/formats/types';
import type {Item, RoutePoint, TrackPoint} from '@/model/records/types';

type AnyPoint = RoutePoint & Partial<TrackPoint>;
type Test = (items: Item[], choice: Omit<ExportChoice, 'name'>) => boolean;

const pointsOf = (item: Item): AnyPoint[] => {
  if ('points' in item) return item.points;
  return item.kind === 'point' ? [item] : [];
};

const anyItem =
  (test: (item: Item) => unknown): Test =>
  items =>
    items.some(test);

const anyPoint = (test: (point: AnyPoint) => unknown) =>
  anyItem(item => pointsOf(item).some(test));

const hasControls = (text = '') => text.search(CONTROL_CHARACTERS) >= 0;

const hasUnfitNames: Test = items => {
  const places = new Map<string, string>();
  return items.some(
    item =>
      item.kind !== 'track' &&
      pointsOf(item).some(point => {
        if (point.isShape) return false;
        const name = point.name?.trim().toLowerCase();
        if (!name) return true;
        const key = item.kind === 'point' ? item.id : waypointKey(point);
        const before = places.get(name);
        places.set(name, waypointKey(point));
        return before !== undefined && before !== key;
      }),
  );
};

const TESTS = {
  folders: (items, {isZip}) =>
    !isZip && items.some(item => item.kind === 'folder'),
  shapes: anyItem(item => item.kind === 'shape'),
  properties: anyItem(item => Object.keys(item.properties ?? {}).length),
  control_characters: anyItem(
    item =>
      hasControls(item.name + item.note) ||
      (item.kind === 'route' && item.points.some(p => hasControls(p.name))),
  ),
  bend_heights: anyItem(
    item =>
      item.kind === 'route' &&
      item.points.some(point => point.isShape && point.ele !== undefined),
  ),
  segments: anyItem(
    item =>
      item.kind === 'track' &&
      item.points[0]?.segment !== item.points[item.points.length - 1]?.segment,
  ),
  track_notes: anyItem(item => item.kind === 'track' && item.note),
  names: hasUnfitNames,
  times: anyPoint(
    ({time}) => time !== undefined && gdbSeconds(time) !== time / 1000,
  ),
  speeds: anyPoint(point => (point.speedMs ?? point.accuracyM) !== undefined),
  styles: anyItem(item => {
    if (item.kind === 'folder') return false;
    const {color, ...others} = item.style ?? {};
    const isPoint = item.kind === 'point';
    return (
      Object.values(others).some(Boolean) ||
      (color && (isPoint || !GARMIN_COLOURS.some(({hex}) => hex === color))) ||
      (isPoint && item.symbol && !ICONS.has(item.symbol))
    );
  }),
} satisfies Record<string, Test>;

export type Loss = keyof typeof TESTS;

const AT_RISK: Record<Format, Loss[]> = {
  gpx: ['shapes', 'properties', 'bend_heights', 'control_characters'],
  gdb: [
    'folders',
    'shapes',
    'properties',
    'segments',
    'track_notes',
    'names',
    'times',
    'speeds',
    'styles',
    'control_characters',
  ],
  geojson: [],
};

/** What these items have that the format cannot hold. */
export const lossesOf = (items: Item[], choice: Omit<ExportChoice, 'name'>) =>
  AT_RISK[choice.format].filter(loss => TESTS[loss](items, choice));
