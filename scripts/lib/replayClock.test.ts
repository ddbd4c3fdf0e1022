import {createReplayClock} from '@scripts/lib/replayClock';

const START = Date.UTC(2026, 5, 6);
const ROLLOVER_S = 1024 * 7 * 86_400;

it.each([
  ['a silence', [0, 1, 7200, 7201], [0, 1, 7200, 7201]],
  ['a late fix', [0, 2, 1, 3], [0, 2, 2, 3]],
  ['one wrong date', [0, 1, -1.7e9, 3], [0, 1, 2, 3]],
  ['a rollover', [0, 1 - ROLLOVER_S, 6 - ROLLOVER_S], [0, 1, 6]],
])("runs as a phone's through %s", async (_, datesS, expectedS) => {
  const {clock, advanceTo} = createReplayClock(START);
  const readS = [];
  for (const dateS of datesS) {
    await advanceTo(START + dateS * 1000);
    readS.push((clock.now() - START) / 1000);
  }
  expect(readS).toEqual(expectedS);
});
