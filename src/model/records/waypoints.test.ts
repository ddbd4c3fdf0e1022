import {
  addVertex,
  draftOf,
  itemOf,
  moveVertex,
  removeVertex,
  startDrawing,
  type Draft,
} from '@/model/records/draft';
import {newItemBase} from '@/model/records/newItem';
import {bridgeOf, nameForPart} from '@/model/records/splitJoin';
import {joinDraft, splitDraft} from '@/model/records/splitJoinDraft';
import type {Route} from '@/model/records/types';
import {
  closeLoop,
  legKey,
  legsToSearch,
  renewLegs,
  returnSameWay,
  waypointsIn,
  withFoundLegs,
} from '@/model/records/waypoints';
import {aRoute} from '@testing/items';

const place = (lon: number, lat = 0) => ({lat, lon});

/** Each leg bends once, north of its middle. */
const searched = (draft: Draft) =>
  withFoundLegs(
    draft,
    new Map(
      legsToSearch(draft).map(leg => [
        legKey(leg),
        {
          kind: 'trail',
          bends: [
            {...place((leg.from.lon + leg.to.lon) / 2, 1), isShape: true},
          ],
        },
      ]),
    ),
  );

const drawn = (...lons: number[]) =>
  lons.reduce(
    (draft, lon) => searched(renewLegs(addVertex(draft, place(lon)), true)),
    startDrawing('route', newItemBase('plan', 'Plan', 0)),
  );

const lonsOf = (draft: Draft) =>
  (itemOf(draft) as Route).points.map(({lon}) => lon);
const kindsOf = (draft: Draft) => waypointsIn(draft).map(({leg}) => leg?.kind);
const select = (draft: Draft, index: number) => ({
  ...draft,
  selected: {path: 0, index},
});

it('keeps waypoints apart from the shape, through a save', () => {
  const route = itemOf(drawn(0, 2, 4)) as Route;
  expect(route.points.map(({isShape}) => !!isShape)).toEqual([
    false,
    true,
    false,
    true,
    false,
  ]);
  expect(JSON.stringify(route)).not.toContain('leg');
  expect(waypointsIn(draftOf(route))).toHaveLength(3);
  expect(itemOf(draftOf(route))).toEqual(route);
});

it('searches again only the legs beside a moved or deleted waypoint', () => {
  const draft = select(drawn(0, 2, 4, 6, 8), 2);
  expect(kindsOf(renewLegs(moveVertex(draft, place(5)), true))).toEqual([
    undefined,
    'trail',
    'pending',
    'pending',
    'trail',
  ]);
  expect(kindsOf(renewLegs(removeVertex(draft), false))).toEqual([
    undefined,
    'trail',
    'straight',
    'trail',
  ]);
  expect(lonsOf(renewLegs(removeVertex(select(draft, 0)), true))).toEqual([
    2, 3, 4, 5, 6, 7, 8,
  ]);
});

it("leaves an imported route's other legs straight", () => {
  const draft = select(
    draftOf(aRoute('route', {points: [0, 2, 4, 6].map(lon => place(lon))})),
    3,
  );
  expect(kindsOf(renewLegs(moveVertex(draft, place(7)), true))).toEqual([
    undefined,
    undefined,
    undefined,
    'pending',
  ]);
});

it('closes a loop by a new leg, and returns by the same ones', () => {
  const draft = drawn(0, 2, 8);
  expect(lonsOf(searched(renewLegs(closeLoop(draft), true)))).toEqual([
    0, 1, 2, 5, 8, 4, 0,
  ]);
  const back = renewLegs(returnSameWay(draft), true);
  expect(lonsOf(back)).toEqual([0, 1, 2, 5, 8, 5, 2, 1, 0]);
  expect(returnSameWay(back)).toBe(back);
});

it('splits at a waypoint, and joins the part again before it is saved', () => {
  const whole = drawn(0, 2, 4, 6);
  const split = splitDraft(select(whole, 2), {id: 'part', name: 'Plan (2)'});
  expect(lonsOf(split)).toEqual([0, 1, 2, 3, 4]);
  const joined = joinDraft(split, split.splitOff[0]);
  expect(joined).toMatchObject({splitOff: [], joinedIds: []});
  expect(lonsOf(joined)).toEqual(lonsOf(whole));
});

it('measures the gap that a join would bridge', () => {
  const [near, far] = [
    [0, 1],
    [74, 73],
  ].map(lons => aRoute('route', {points: lons.map(lon => place(lon))}));
  expect(bridgeOf(near, far) / 1000).toBeCloseTo(8006, 0);
});

it('gives each part a name of its own', () => {
  expect(nameForPart('Plan', [])).toBe('Plan (2)');
  expect(nameForPart('Plan', ['Plan (2)'])).toBe('Plan (3)');
  expect(nameForPart('Plan (2)', ['Plan', 'Plan (3)'])).toBe('Plan (4)');
});

it('leaves a name behind when its waypoint moves to another place', () => {
  const draft = addVertex(drawn(0), place(1), 'Summit');
  const nameAfter = (lon: number, name?: string) =>
    waypointsIn(moveVertex(draft, place(lon), name))[1].name;
  expect(nameAfter(1.0002)).toBe('Summit');
  expect(nameAfter(1.002)).toBeUndefined();
  expect(nameAfter(1.002, 'Hut')).toBe('Hut');
});

it('keeps a leg that is straight on purpose through a split', () => {
  const draft = [4, 6].reduce(
    (old, lon) => renewLegs(addVertex(old, place(lon)), false),
    drawn(0, 2),
  );
  const split = splitDraft(select(draft, 2), {id: 'part', name: 'Plan (2)'});
  expect(kindsOf(renewLegs(split, true))).toEqual([
    undefined,
    'trail',
    'straight',
  ]);
});
