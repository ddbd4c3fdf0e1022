import {parseDecimal} from '@/schemas/decimal';

test.each([
  [' 12.5 ', 12.5],
  ['－１２．５', -12.5],
  ['−3', -3],
  ['3,776.12', 3776.12],
  ['1,5', 1.5],
  ['0,125', 0.125],
  ['', NaN],
  ['0x10', NaN],
  ['1.2.3', NaN],
])('%p reads as %p', (typed, value) => expect(parseDecimal(typed)).toBe(value));
