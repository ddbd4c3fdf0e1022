import fc from 'fast-check';

import {draftOf} from '@/model/records/draft';
import {changeOfDraft} from '@/model/records/saveDraft';
import {joinLines, splitLine} from '@/model/records/splitJoin';
import {canSplit, joinDraft, splitDraft} from '@/model/records/splitJoinDraft';
import {lonsOf, places, routeOf, select} from '@testing/drafts';
import {aRoute, aTrack, openMemoryRecords, walkOf} from '@testing/items';

const optional = fc.option(fc.nat(), {nil: undefined});
const tracks = fc
  .array(fc.tuple(places, optional, optional, fc.boolean()), {minLength: 3})
  .map(entries => {
    let segment = 0;
    return aTrack('t', {
      note: 'A note',
      points: entries.map(([place, ele, time, isBreak], index) => ({
        ...place,
        ele,
        time,
        segment: index > 0 && isBreak ? ++segment : segment,
      })),
    });
  });
const routes = fc
  .array(places, {minLength: 3})
  .map(points => aRoute('r', {points}));

describe('splitting and joining', () => {
  it('joins the halves of a split into the line that it was', () => {
    fc.assert(
      fc.property(fc.oneof(tracks, routes), fc.nat(), (line, cut) => {
        const index = 1 + (cut % (line.points.length - 2));
        const [head, tail] = splitLine(line, index);
        expect(head.points.length + tail.points.length).toBe(
          line.points.length + 1,
        );
        expect(joinLines(head, tail)).toEqual(line);
      }),
    );
  });

  it('joins recordings in the order of time, with no line over the gap', () => {
    const points = walkOf(6);
    const late = aTrack('late', {points: points.slice(3), note: 'b'});
    const early = aTrack('early', {points: points.slice(0, 3), note: 'a'});
    expect(joinLines(late, {...early, isSimulated: true})).toMatchObject({
      id: 'late',
      note: 'b\na',
      isSimulated: true,
      points: points.map((point, n) => ({...point, segment: n < 3 ? 0 : 1})),
    });
  });

  it.each([[[3, 4]], [[4, 3]]])('joins a plan %p at its nearest end', lons => {
    const draft = joinDraft(draftOf(routeOf('a', 1, 2)), routeOf('b', ...lons));
    expect(lonsOf(draft)).toEqual([1, 2, 3, 4]);
  });

  it('saves a join and a split as one change', async () => {
    const records = openMemoryRecords();
    const items = [routeOf('a', 1, 2), routeOf('b', 3, 4)];
    await records.apply({items});
    const joined = joinDraft(draftOf(items[0]), items[1]);
    expect(canSplit(select(joined, 3))).toBe(false);
    const draft = splitDraft(select(joined, 2), {id: 'c', name: 'c'});
    await records.apply(await changeOfDraft(draft, async () => []));
    expect(await records.getTrees()).toEqual([
      routeOf('a', 1, 2, 3),
      routeOf('c', 3, 4),
    ]);
    expect(await records.revision()).toBe(2);
  });
});
