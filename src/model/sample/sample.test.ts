import {readFile} from 'node:fs/promises';

import {storeHeights} from '@/model/elevation/needs';
import {Mesh} from '@/model/elevation/types';
import {windowAround} from '@/model/elevation/windows';
import {travel} from '@/model/geo/sphere';
import {trackStats} from '@/model/recording/trackStats';
import {openSampleArchive} from '@/model/sample/archive';
import {
  SAMPLE_BLOCK,
  SAMPLE_ISLAND,
  SAMPLE_PEAKS,
  SAMPLE_POINTS,
} from '@/model/sample/island';
import {sampleItems} from '@/model/sample/sampleItems';
import {createMirrorElevation} from '@testing/mirrorElevation';

const readZip = () => readFile('src/assets/sample/island.zip');
const archive = openSampleArchive(readZip);
const refuse = () => Promise.reject(new Error('The sample asked a service'));
const open = () =>
  createMirrorElevation(archive.serveWith({get: refuse, discard: refuse}));

test('the sample is under 3 MB, and needs no download', async () => {
  expect((await readZip()).length).toBeLessThan(3e6);
  await storeHeights(SAMPLE_BLOCK, refuse);
});

test('its peaks and its walk lie on its ground', async () => {
  const places = [...SAMPLE_PEAKS, ...(await archive.walk())];
  const samples = await (await open()).sample(places);
  const errors = samples.map(({eleM}, i) => Math.abs(eleM - places[i].eleM));
  expect(Math.max(...errors)).toBeLessThan(0.6);
  expect(samples.every(({mesh}) => mesh === Mesh.generated)).toBe(true);
});

test('the ditch is where its point says', async () => {
  const {ditch} = SAMPLE_POINTS;
  const [bed, ...banks] = await (
    await open()
  ).sample([ditch, travel(ditch, 0, 5), travel(ditch, 180, 5)]);
  expect((banks[0].eleM + banks[1].eleM) / 2 - bed.eleM).toBeCloseTo(0.3, 1);
});

test('it has sea all round, out to any horizon', async () => {
  const elevation = await open();
  for (const [z, metres] of [
    [7, 300e3],
    [10, 400e3],
    [13, 4e3],
    [16, 2100],
    [19, 50e3],
  ]) {
    for (const bearing of [0, 90, 180, 270]) {
      const place = travel(SAMPLE_ISLAND, bearing, metres);
      const {state, meshes} = await elevation.grid(
        windowAround(place, z, 2, 2),
      );
      expect([z, state, meshes[0]]).toEqual([z, 'complete', Mesh.sea]);
    }
  }
});

test('the walk takes an hour or two', async () => {
  const items = sampleItems(await archive.walk(), name => name, 0);
  const [track] = items.filter(item => item.kind === 'track');
  const {distanceM, durationMs} = await trackStats(track.points);
  expect(Math.abs(distanceM - 2400)).toBeLessThan(400);
  expect(Math.abs(durationMs / 3.6e6 - 1.5)).toBeLessThan(0.5);
  expect(new Set(items.map(({id}) => id)).size).toBe(items.length);
});
