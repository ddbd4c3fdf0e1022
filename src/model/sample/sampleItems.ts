import {newItemBase} from '@/model/records/newItem';
import type {Item} from '@/model/records/types';
import type {SampleStep} from '@/model/sample/archive';
import {SAMPLE_POINTS} from '@/model/sample/island';

type PointName = keyof typeof SAMPLE_POINTS;
type SampleText = PointName | 'folder' | 'track' | 'note';

const WALK_START = Date.UTC(2025, 4, 3, 23);

/** Fixed, so that installing again or restoring a backup makes no copies. */
const idOf = (n: number) =>
  `5a3b1e00-0000-4000-8000-${String(n).padStart(12, '0')}`;

/** A folder, then the walk and the points inside it. */
export const sampleItems = (
  walk: SampleStep[],
  text: (name: SampleText) => string,
  now: number,
): Item[] => {
  const base = (n: number, name: SampleText) => ({
    ...newItemBase(idOf(n), text(name), now + n),
    folderId: n === 0 ? null : idOf(0),
    note: text('note'),
  });
  const points = Object.entries(SAMPLE_POINTS).map(
    ([name, {lat, lon, eleM}], n): Item => ({
      ...base(2 + n, name as PointName),
      kind: 'point',
      lat,
      lon,
      ele: eleM,
    }),
  );
  return [
    {...base(0, 'folder'), kind: 'folder'},
    {
      ...base(1, 'track'),
      kind: 'track',
      state: 'done',
      points: walk.map(({lat, lon, eleM, atS}) => ({
        lat,
        lon,
        ele: eleM,
        time: WALK_START + atS * 1000,
        segment: 0,
      })),
    },
    ...points,
  ];
};
