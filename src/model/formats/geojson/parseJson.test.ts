import fc from 'fast-check';

import {parseJson} from '@/model/formats/geojson/parseJson';
import {streamOf} from '@/model/formats/streams';
import {readText} from '@/model/formats/text';
import {describeFault} from '@/translations/describeFault';
import {fileOf} from '@testing/formats';

const parsed = (text: string) =>
  readText(streamOf(fileOf(text)), 'utf-8', async () => {}, parseJson);
const refusalOf = (text: string) =>
  parsed(text).then(() => 'accepted', describeFault);

const POSITIONS = Array.from({length: 5000}, (_, at) => [at, 35.5]);

/** Long arrays and objects of anything, within one another. */
const anyLong = fc
  .tuple(
    fc.array(fc.jsonValue({maxDepth: 2}), {minLength: 1}),
    fc.string({unit: fc.constantFrom(...'"\\,[]{}x')}),
    fc.constantFrom(0, 1),
  )
  .map(([values, marks, indent]) => {
    const list = Array.from(
      {length: 3000},
      (_, at) => [marks, ...values][at % (values.length + 1)],
    );
    const value = {[marks]: [list, {...list, 7: list}], 1: values, POSITIONS};
    return JSON.stringify(value, null, indent);
  });

it('gives what JSON.parse gives', () =>
  fc.assert(
    fc.asyncProperty(anyLong, async text =>
      expect(JSON.stringify(await parsed(text))).toBe(
        JSON.stringify(JSON.parse(text)),
      ),
    ),
    {numRuns: 20},
  ));

it('parses one long feature in short pieces', async () => {
  const line = {coordinates: POSITIONS, speeds: POSITIONS.flat()};
  const text = JSON.stringify({features: [line]});
  const spy = jest.spyOn(JSON, 'parse');
  await parsed(text);
  const longest = Math.max(...spy.mock.calls.map(([json]) => json.length));
  spy.mockRestore();
  expect(longest).toBeLessThan(text.length / 5);
});

it('finds a missing comma on whichever line it is', () => {
  const rows = POSITIONS.map(position => `${JSON.stringify(position)},`);
  // The second piece starts among these lines.
  const anyRow = fc.oneof(fc.nat(4998), fc.integer({min: 1240, max: 1255}));
  return fc.assert(
    fc.asyncProperty(anyRow, async row => {
      const lines = rows.map((line, at) =>
        at === row ? line.slice(0, -1) : line,
      );
      expect(await refusalOf(`{"a":[${lines.join('\n')}0]}`)).toContain(
        `Line ${row + 2}, column 1: This is not valid JSON`,
      );
    }),
    {numRuns: 40},
  );
});

it.each([
  ['a cut', JSON.stringify({POSITIONS}).slice(0, -9), 'ends too early'],
  ['a last comma', `[${JSON.stringify(POSITIONS)},]`, 'not valid JSON'],
  ['a second value', '{}\n{}', 'Line 2, column 1'],
  ['endless nesting', '['.repeat(1e6), 'nested more than 100'],
])('refuses %s', async (_, text, message) => {
  expect(await refusalOf(text)).toContain(message);
});
