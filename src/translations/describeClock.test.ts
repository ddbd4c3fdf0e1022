import {describeClock} from '@/translations/describeClock';

const NOW = new Date(2026, 4, 3, 22, 30).getTime();

it.each([
  [1, '23:30'],
  [2, '00:30 tomorrow'],
  [50, '00:30 in 3 days'],
])('names the day of a time %i hours after 22:30', (hours, text) => {
  expect(describeClock(NOW + hours * 3_600_000, NOW)).toBe(text);
});
