import {paletteOfFields, paletteSchema} from '@/schemas/palette';
import {i18n} from '@/translations/i18n';

const fields = (...heights: string[]) => ({
  name: ' Delta ',
  isBanded: true,
  stops: heights.map(height => ({height, color: '#112233'})),
});

test('stops are saved in order, to the centimetre', async () => {
  const typed = fields('3,776.01', '－０．２９', '3776');
  await paletteSchema(i18n.t).validate(typed);
  const {name, stops} = paletteOfFields('id', typed);
  expect(name).toBe('Delta');
  expect(stops.map(({eleM}) => eleM)).toEqual([-0.29, 3776, 3776.01]);
});

test.each([
  ['1.005', 'Use steps of 0.01 m or more'],
  ['1.10', 'Another colour has this height'],
  ['', 'Enter a number'],
  ['ten', 'Enter a number'],
  ['9001', 'Enter a number'],
])('%j is refused', (height, message) =>
  expect(paletteSchema(i18n.t).validate(fields('1.1', height))).rejects.toThrow(
    message,
  ),
);
