import {distanceM} from '@/model/geo/sphere';
import {measureLine} from '@/model/recording/lineProfile';
import {steepStretches} from '@/model/routing/steep';
import {at, spotsAlong} from '@testing/walks';

it('marks each very steep stretch, up or down, and no ordinary climb', async () => {
  const line = spotsAlong([
    [0, 0, 500],
    [0, 400, 600],
    [0, 600, 720],
    [0, 900, 730],
    [0, 1000, 660],
    [0, 1200, 650],
  ]);
  const stretches = steepStretches(
    await measureLine(line.map(spot => at(spot))),
  );
  const northM = (place: any) => distanceM(at([0, 0]), place);
  expect(
    stretches.map(places => [places[0], places.at(-1)].map(northM)),
  ).toEqual(
    [
      [400, 600],
      [900, 1000],
    ].map(ends => ends.map(end => expect.closeTo(end, -1.5))),
  );
});
