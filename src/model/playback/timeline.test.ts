import {exifTime} from '@/model/playback/exifTime';
import {
  countInPauses,
  elapsedUntil,
  matchPhotos,
  photosAt,
  placeAt,
  spanOf,
  timeAfter,
  timelineOf,
} from '@/model/playback/timeline';

/** Two segments with ten minutes between them. */
const PAUSED = [
  {lat: 0, lon: 179, segment: 0, time: 100_000, ele: 10},
  {lat: 2, lon: -177, segment: 0, time: 200_000, ele: 30},
  {lat: 5, lon: 0, segment: 1, time: 800_000},
  {lat: 6, lon: 0, segment: 1, time: 900_000},
];
const photosOf = (seconds: number[]) =>
  seconds.map(second => ({uri: `${second}`, takenAt: second * 1000}));

test('moves between points, the short way, and waits out a pause', async () => {
  const timeline = (await timelineOf(PAUSED))!;
  expect(placeAt(timeline, 150_000)).toEqual({lat: 1, lon: -179, ele: 20});
  expect(placeAt(timeline, 700_000)).toMatchObject({lat: 2, lon: -177});
  expect(placeAt(timeline, 900_000)).toMatchObject({lat: 6, lon: 0});
});

test('skips a break between segments, but no photo at its ends', async () => {
  const timeline = (await timelineOf(PAUSED))!;
  expect(elapsedUntil(timeline, spanOf(timeline).to)).toBe(320_000);
  expect(
    [0, 160, 161, 320].map(second => timeAfter(timeline, second * 1000) / 1000),
  ).toEqual([100, 260, 741, 900]);
  const matched = matchPhotos(timeline, photosOf([259, 741]));
  const shownAt = (second: number) =>
    photosAt(matched, second * 1000, 1).map(({uri}) => uri);
  expect([160, 161].map(shownAt)).toEqual([['259'], ['259', '741']]);
});

test('plays a track with times out of order by its times', async () => {
  expect(await timelineOf([...PAUSED].reverse())).toEqual(
    await timelineOf(PAUSED),
  );
});

test('walks a plan without times at 4 km/h, and matches no photo to it', async () => {
  const plan = [0, 0.036].map(lat => ({lat, lon: 0}));
  const timeline = (await timelineOf(plan))!;
  expect(spanOf(timeline).to / 3_600_000).toBeCloseTo(1, 2);
  expect(matchPhotos(timeline, photosOf([10]))).toEqual([]);
  expect(await timelineOf(plan.slice(1))).toBeUndefined();
});

test('matches photos within the track and 60 s of a point', async () => {
  const photos = photosOf([901, 900, 740, 739, 261, 260, 100, 99]);
  const matched = matchPhotos((await timelineOf(PAUSED))!, [
    ...photos,
    {uri: 'no time'},
  ]);
  expect(matched.map(({uri}) => uri)).toEqual(['100', '260', '740', '900']);
  expect(countInPauses((await timelineOf(PAUSED))!, photos)).toBe(2);
});

test('shows a photo from its time on, for longer at a higher speed', async () => {
  const matched = matchPhotos((await timelineOf(PAUSED))!, photosOf([150]));
  const countAt = (second: number, speed: number) =>
    photosAt(matched, (second - 100) * 1000, speed).length;
  expect([149, 150, 210, 211].map(s => countAt(s, 1))).toEqual([0, 1, 1, 0]);
  expect(countAt(400, 64)).toBe(1);
});

test('reads EXIF times in their own zone, or else the local one', () => {
  const time = '2026:05:03 09:30:15';
  expect(exifTime(time, '+09:00')).toBe(Date.UTC(2026, 4, 3, 0, 30, 15));
  expect(exifTime(time, undefined)).toBe(+new Date(2026, 4, 3, 9, 30, 15));
  expect(exifTime('0000:00:00 00:00:00', undefined)).toBeUndefined();
  expect(exifTime(undefined, undefined)).toBeUndefined();
});
