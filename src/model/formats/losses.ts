import {createPacer, type Job} from '@/model/async/pacer';
import {GARMIN_COLOURS} from '@/model/formats/garminColours';
import {gdbSeconds, ICONS} from '@/model/formats/gdb/layout';
import {waypointKey} from '@/model/formats/gdb/writeGdb';
import {OTHER_LISTS_KEY} from '@/model/formats/geojson/properties';
import {CARRIED_KEY} from '@/model/formats/gpx/carried';
import {CONTROL_CHARACTERS} from '@/model/formats/output';
import {fieldsInUse, READINGS} from '@/model/formats/readings';
import type {Selection} from '@/model/formats/selectItems';
import {shownProperties} from '@/model/formats/shownProperties';
import type {ExportChoice, Format, LinePoint} from '@/model/formats/types';
import type {Item, Photo} from '@/model/records/types';

const AT_RISK = {
  gpx: ['shapes', 'properties', 'control_characters', 'photos'],
  gdb: [
    'folders',
    'hidden',
    'shapes',
    'properties',
    'links',
    'segments',
    'track_notes',
    'names',
    'times',
    'speeds',
    'styles',
    'control_characters',
    'photos',
  ],
  geojson: ['photos'],
} as const satisfies Record<Format, string[]>;

export type Loss = (typeof AT_RISK)[Format][number];

const pointsOf = (item: Item): LinePoint[] => {
  if ('points' in item) return item.points;
  return item.kind === 'point' ? [item] : [];
};

const hasControls = (text?: string) =>
  !!text && text.search(CONTROL_CHARACTERS) >= 0;

const hasStyleBeyondGarmin = (item: Item) => {
  if (item.kind === 'folder') return false;
  const {color, ...others} = item.style ?? {};
  if (Object.values(others).some(Boolean)) return true;
  return item.kind === 'point'
    ? color || (item.symbol && !ICONS.has(item.symbol))
    : color && !GARMIN_COLOURS.some(({hex}) => hex === color);
};

/** Tells, item by item, whether a waypoint has no name or another's. */
const nameChecker = () => {
  const keys = new Map<string, string>();
  return (item: Item) =>
    item.kind !== 'track' &&
    pointsOf(item).some(point => {
      if (point.isShape) return false;
      const name = point.name?.trim().toLowerCase() ?? '';
      const before = keys.get(name);
      keys.set(name, waypointKey(point));
      return !name || (before !== undefined && before !== keys.get(name));
    });
};

/** Gives the way to ask what these items have that a format cannot hold. */
export const findLosses = async (
  {heads, readEach}: Selection,
  photos: Photo[],
  job?: Job,
) => {
  const pace = createPacer(job);
  const photographed = new Set(photos.map(photo => photo.pointId));
  const hasUnfitName = nameChecker();
  const tests: Record<Loss, (item: Item) => unknown> = {
    folders: item => item.kind === 'folder',
    hidden: item => item.kind !== 'folder' && !item.isVisible,
    shapes: item => item.kind === 'shape',
    photos: item => photographed.has(item.id),
    properties: item =>
      shownProperties(item.properties).length > 0 ||
      item.properties?.[OTHER_LISTS_KEY],
    links: item => item.properties?.[CARRIED_KEY],
    control_characters: item =>
      hasControls(item.name + item.note) ||
      (item.kind === 'route' && item.points.some(p => hasControls(p.name))),
    segments: item =>
      item.kind === 'track' &&
      item.points[0]?.segment !== item.points[item.points.length - 1]?.segment,
    track_notes: item =>
      item.kind === 'track' &&
      (item.note || pointsOf(item).some(p => p.name ?? p.note)),
    names: hasUnfitName,
    times: item =>
      pointsOf(item).some(
        ({time}) => time !== undefined && gdbSeconds(time) !== time / 1000,
      ),
    speeds: async item => {
      const points = pointsOf(item);
      const fields = await fieldsInUse(points, pace);
      return READINGS.some(
        ({key}) => fields.has(key) && points.some(p => p[key] !== undefined),
      );
    },
    styles: hasStyleBeyondGarmin,
  };

  const found = new Set<string>();
  let done = 0;
  await readEach(
    heads.map(head => head.id),
    async item => {
      for (const [loss, test] of Object.entries(tests)) {
        if (!found.has(loss) && (await test(item))) found.add(loss);
      }
      await pace(++done / heads.length);
    },
  );
  return ({format, isZip}: Omit<ExportChoice, 'name'>): Loss[] =>
    AT_RISK[format].filter(
      loss => found.has(loss) && !(isZip && loss === 'folders'),
    );
};
