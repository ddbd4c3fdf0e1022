import {newItemBase} from '@/model/records/newItem';
import {createOwnDataSearch} from '@/model/search/ownData';

const HOME = {lat: 47, lon: 11};

const item = (name: string, lat?: number): any => ({
  ...newItemBase(name, name, 0),
  kind: lat ? 'point' : 'folder',
  bounds: lat && {west: 11, east: 11, south: lat, north: lat},
});

test('finds whole names first, then the nearest, and follows edits', async () => {
  const items = [
    item('Obere Hütte', 47.2),
    item('Hüttenbrunnen', 47.1),
    item('Hütte', 48),
    item('Hütten'),
    item('Schutthalde', 47),
  ];
  const find = createOwnDataSearch({
    list: async () => items,
    revision: async () => items.length,
  });
  const names = async (typed: string) =>
    (await find(typed, HOME)).map((spot: any) => spot.item.name);

  expect(await names('HUETTE')).toEqual([
    'Hütte',
    'Hüttenbrunnen',
    'Obere Hütte',
  ]);
  expect(await names('hutte ob')).toEqual(['Obere Hütte']);
  expect(await names('%')).toEqual([]);
  items.push(item('タカオの水場', 35));
  expect(await names('たかお')).toEqual(['タカオの水場']);
  expect(await names('水場')).toEqual(['タカオの水場']);
});
