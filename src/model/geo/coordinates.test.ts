import fc from 'fast-check';

import {
  formatLatLon,
  formatMgrs,
  parseCoordinates,
} from '@/model/geo/coordinates';
import {distanceM} from '@/model/geo/sphere';

const FUJI = {lat: 35.360556, lon: 138.7275};
const ACONCAGUA = {lat: -32.653056, lon: -70.011667};

test.each([
  ['35.360556, 138.7275', FUJI],
  ['(35.360556 138.7275)', FUJI],
  ['３５．３６０５５６、　１３８．７２７５', FUJI],
  [`35°21'38"N 138°43'39"E`, FUJI],
  [`35º21′38″ 138º43′39″`, FUJI],
  ['35 21 38 138 43 39', FUJI],
  ['35:21:38n138:43:39e', FUJI],
  ['N35 21.6333 E138 43.65', FUJI],
  ['138.7275E 35.360556N', FUJI],
  ['北緯35度21分38秒 東経138度43分39秒', FUJI],
  ['３５度２１分３８．０秒１３８度４３分３９．０秒', FUJI],
  ['−32.653056 −70.011667', ACONCAGUA],
  [`32°39'11"S, 70°00'42"W`, ACONCAGUA],
  [`-0°30' -0°15'`, {lat: -0.5, lon: -0.25}],
  // The place is what gdaltransform gives for this UTM position.
  ['18S UJ 23479 06481', {lat: 38.889485, lon: -77.035283}],
  ['１８ｓｕｊ２３４７９０６４８１', {lat: 38.889485, lon: -77.035283}],
  ['18S 323479 4306481', {lat: 38.889485, lon: -77.035283}],
  ['UTM 18 N 0323479mE 4306481mN', {lat: 38.889485, lon: -77.035283}],
  ['18s E 323479,0 N 4306481,0', {lat: 38.889485, lon: -77.035283}],
  ['19H 405124 6386722', ACONCAGUA],
  ['19S 405124 6386722', ACONCAGUA],
  ['35,360556 138,7275', FUJI],
  ['35,360556; 138,7275', FUJI],
  ['35,360556, 138,7275', FUJI],
  ['35,360556,138,7275', FUJI],
  [`N 35° 21,6333' E 138° 43,65'`, FUJI],
  ['-32,653056 -70,011667', ACONCAGUA],
  ['35,138', {lat: 35, lon: 138}],
  ['geo:35.360556,138.7275', FUJI],
  [' GEO:-32.653056,-70.011667,6961;u=30', ACONCAGUA],
  ['geo:0,0?q=35.360556,138.7275(Fuji)', FUJI],
  ['https://maps.apple.com/?ll=35.360556%2C138.7275&q=Fuji', FUJI],
  ['https://www.openstreetmap.org/#map=15/35.360556/138.7275', FUJI],
  ['https://maps.gsi.go.jp/#15/35.360556/138.7275/&base=std', FUJI],
  ['https://google.com/maps/place/F/@35,138,9z/!3d35.360556!4d138.7275', FUJI],
])('reads %s', (typed, place) => {
  expect(distanceM(parseCoordinates(typed)!, place)).toBeLessThan(3);
});

test.each([
  '',
  'Mount Fuji',
  '35.36',
  '3536',
  '138.7275, 35.3606',
  '35 21 138',
  '35 61 00, 138 43 39',
  '35.5 21, 138 43',
  '35N 138N',
  '-35S 138E',
  // 47.3° 11°, or 47° 3°11′.
  '47,3 11',
  '35,36,138',
  '32U 680350 5242600',
  '32T 68035 5242600',
  '61T 680350 5242600',
  'geo:0,0?q=Innsbruck',
  'geo:95,11',
  'https://example.com/35.3,138.7',
  '54S UE 123 4567',
  '54S UE 1234567',
  '61S UE 1234 4567',
  '54S UM 1234 4567',
])('refuses %p', typed => expect(parseCoordinates(typed)).toBeUndefined());

test('reads back what it writes', () => {
  const degrees = (min: number, max: number) =>
    fc.double({min, max, noNaN: true});
  const places = fc.record({
    lat: degrees(-79.9, 83.9),
    lon: degrees(-179, 179),
  });
  fc.assert(
    fc.property(places, place => {
      for (const text of [formatLatLon(place), formatMgrs(place)!]) {
        expect(distanceM(parseCoordinates(text)!, place)).toBeLessThan(2);
      }
    }),
  );
  expect(formatMgrs({lat: 89, lon: 0})).toBeUndefined();
});
