import {boundsOf} from '@/model/geo/bounds';
import {referencesFor} from '@/model/trip/references';
import {aPoint} from '@testing/items';
import {at, ORIGIN} from '@testing/walks';

const saved = (name: string, northM: number) => ({
  ...aPoint(name, {name}),
  bounds: boundsOf([at([0, northM])]),
});
const PEAK = {...at([0, 900]), name: 'Takao'};

it.each([
  ['a nearer saved point first', PEAK, saved('Car', 200), ['Car', 'Takao']],
  ['no further saved point', PEAK, saved('Car', 1200), ['Takao']],
  ['no mark of its own', PEAK, saved('Point 14:05', 0), ['Takao']],
  ['one place once', PEAK, saved('Takao', 890), ['Takao']],
  ['a saved point with no map', undefined, saved('Car', 5000), ['Car']],
  ['nothing from another region', undefined, saved('Home', 90_000), []],
])('names %s', (_, mapped, point, names) => {
  expect(referencesFor(ORIGIN, mapped, [point]).map(({name}) => name)).toEqual(
    names,
  );
});
