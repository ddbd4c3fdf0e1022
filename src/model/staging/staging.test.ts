import fc from 'fast-check';

import {
  latOfMercator,
  lonOfMercator,
  tileAt,
  tileKey,
} from '@/model/geo/mercator';
import {groundAt} from '@/model/scene/camera';
import {createPaintQueue} from '@/model/scene/paintQueue';
import {coverOf} from '@/model/staging/cover';
import {createStage, SPARE_FILES} from '@/model/staging/stage';
import {createStagedSource} from '@/model/staging/stagedSource';

const VIEW = {
  lat: 35.6,
  lon: 139.2,
  zoom: 13,
  bearing: 0,
  pitch: 0,
  width: 390,
  height: 700,
};

const rig = (paint = async (_tile): Promise<unknown> => {}) => {
  const disk = new Set<string>();
  const painted: string[] = [];
  const queue = createPaintQueue();
  const source: any = {
    type: 'raster',
    painter: {
      id: 'map',
      minZoom: 0,
      maxZoom: 20,
      paint: async tile => {
        painted.push(tileKey(tile));
        const whole = {state: 'complete', picture: {kind: 'encoded'}};
        return (await paint(tile)) ?? whole;
      },
    },
  };
  const files = {
    write: jest.fn(async path => void disk.add(path)),
    remove: async path => void disk.delete(path),
  };
  const ports: any = {files, queue, drawing: {toFile: async () => {}}};
  const stage = createStage(ports, source, 'a', () => {});
  const show = view => {
    queue.centreOn(view);
    stage.want(coverOf(view, source));
  };
  return {disk, files, painted, ports, source, show, stage};
};

beforeEach(() => jest.useFakeTimers());

test('every point of a turned view lies on a staged tile of the shown zoom', () => {
  const share = fc.integer({min: -499, max: 499}).map(n => n / 1000);
  fc.assert(
    fc.property(
      share,
      share,
      share,
      share,
      share,
      share,
      (lat, lon, zoom, turn, right, ahead) => {
        const view = {
          ...VIEW,
          lat: lat * 140,
          lon: lon * 360.7,
          zoom: 11 + zoom * 14,
          bearing: turn * 360,
        };
        const [x, y] = groundAt(view, right * view.width, ahead * view.height);
        const place = {lon: lonOfMercator(x), lat: latOfMercator(y)};
        const cover = coverOf(view, {...rig().source, isViewOnly: true});
        expect(cover.map(({tile}) => tile)).toContainEqual(
          tileAt(place, Math.round(view.zoom + 1)),
        );
        expect(cover.length).toBeLessThanOrEqual(30);
      },
    ),
  );
});

test('the overview and then the centre come first', async () => {
  const {painted, show} = rig();
  show(VIEW);
  await jest.runAllTimersAsync();
  expect(painted[0]).toBe(tileKey(tileAt(VIEW, 11)));
  expect(painted.find(key => key.startsWith('14/'))).toBe(
    tileKey(tileAt(VIEW, 14)),
  );
});

test('tiles that left the view before their turn are never painted', async () => {
  const {painted, source, show} = rig();
  const elsewhere = {...VIEW, lon: 11};
  show(VIEW);
  show(elsewhere);
  await jest.runAllTimersAsync();
  expect(painted).toHaveLength(coverOf(elsewhere, source).length);
});

test('tiles that wait on the network hold up no stored tile', async () => {
  const {disk, show} = rig(({z}) =>
    z === 14 ? Promise.resolve() : new Promise(() => {}),
  );
  show(VIEW);
  await jest.runAllTimersAsync();
  expect(disk).toContain(`a/${tileKey(tileAt(VIEW, 14))}.png`);
});

test('the folder stays bounded over a pan of 1,000 tiles', async () => {
  const {disk, painted, source, show} = rig();
  for (let lon = 100; painted.length < 1000; lon += 0.1) {
    show({...VIEW, lon});
    await jest.runAllTimersAsync();
    expect(disk.size).toBeLessThanOrEqual(
      coverOf({...VIEW, lon}, source).length + SPARE_FILES,
    );
  }
});

test('a tile that is still missing is tried again, but not written again', async () => {
  const {files, painted, show, stage} = rig(async () => ({
    state: 'missing',
    picture: null,
  }));
  show(VIEW);
  await jest.runAllTimersAsync();
  const count = painted.length;
  stage.heal();
  await jest.runAllTimersAsync();
  expect(painted).toHaveLength(2 * count);
  expect(files.write).toHaveBeenCalledTimes(count);
});

test('an old mount goes even if the engine is never idle, and none comes too soon', async () => {
  const {ports, source} = rig();
  const seen: {at: number; ids: string[]}[] = [];
  const staged = createStagedSource(ports, mounts =>
    seen.push({at: Date.now(), ids: mounts.map(({id}) => id)}),
  );
  for (let step = 0; step < 10; step++) {
    staged.show(source, {...VIEW, lon: VIEW.lon + step / 50});
    await jest.advanceTimersByTimeAsync(200);
  }
  await jest.runAllTimersAsync();
  expect(seen.length).toBeGreaterThan(3);
  seen.slice(1).forEach(({at, ids}, before) => {
    expect(ids[0]).toBe(seen[before].ids.at(-1));
    expect(at - seen[before].at).toBeGreaterThanOrEqual(400);
  });
  expect(seen.at(-1)?.ids).toHaveLength(1);
});
