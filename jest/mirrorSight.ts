import {execFileSync, spawnSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {unpackHeights} from '@/model/elevation/heightGrid';
import {
  cellSizeM,
  mercatorX,
  mercatorY,
  TILE_CELLS,
} from '@/model/geo/mercator';
import {
  bearingDeg,
  distanceM,
  EARTH_RADIUS_M,
  RADIANS,
} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import type {EndHeights} from '@/model/sight/lineOfSight';
import type {SightPorts} from '@/model/sight/types';
import type {TileSource} from '@/model/tiles/types';
import {readMirror} from '@testing/mirror';
import {
  createMirrorElevation,
  mirrorTileSource,
} from '@testing/mirrorElevation';

/** Takes a set's template from its TileJSON, as the app's tile source does. */
export const mirrorLandmarks: TileSource = {
  ...mirrorTileSource,
  get: async (set, tile) => {
    const index = set.tileJsonUrl && (await readMirror(set.tileJsonUrl));
    const tileUrlTemplate = index
      ? JSON.parse(String(index)).tiles[0]
      : set.tileUrlTemplate;
    return mirrorTileSource.get({...set, tileUrlTemplate}, tile);
  },
};

export const mirrorSight = async (
  tiles = mirrorLandmarks,
): Promise<SightPorts> => ({
  tiles,
  elevation: await createMirrorElevation(tiles),
});

type Reach = EndHeights & {z: number; radiusM: number};

/** The square of cells at zoom `z` that holds the circle. */
const heightsAround = async (
  {elevation}: SightPorts,
  centre: LatLon,
  {z, radiusM}: Reach,
) => {
  const world = TILE_CELLS * 2 ** z;
  const side = 2 * Math.ceil(radiusM / cellSizeM(centre.lat, z)) + 20;
  const left = Math.floor(mercatorX(centre.lon) * world) - side / 2;
  const top = Math.floor(mercatorY(centre.lat) * world) - side / 2;
  const grid = await elevation.grid({z, left, top, width: side, height: side});
  return {world, side, left, top, metres: unpackHeights(grid)};
};

/** Verdicts by brute force: every 25 cm of the ray, over the bilinear surface. */
export const exactViewshed = async (
  ports: SightPorts,
  centre: LatLon,
  reach: Reach,
) => {
  const {world, side, left, top, metres} = await heightsAround(
    ports,
    centre,
    reach,
  );
  const cellOf = ({lat, lon}: LatLon) => [
    mercatorX(lon) * world - left - 0.5,
    mercatorY(lat) * world - top - 0.5,
  ];
  const mix = (from: number, to: number, share: number) =>
    from + (to - from) * share;
  const heightAt = (x: number, y: number) => {
    const at = Math.floor(y) * side + Math.floor(x);
    return mix(
      mix(metres[at], metres[at + 1], x % 1),
      mix(metres[at + side], metres[at + side + 1], x % 1),
      y % 1,
    );
  };
  const [eyeX, eyeY] = cellOf(centre);
  const eyeM = heightAt(eyeX, eyeY) + reach.fromM;
  return (target: LatLon) => {
    const [x, y] = cellOf(target);
    const targetM = heightAt(x, y) + reach.toM;
    const lengthM = distanceM(centre, target);
    for (let alongM = 0.25; alongM < lengthM; alongM += 0.25) {
      const share = alongM / lengthM;
      const groundM = heightAt(mix(eyeX, x, share), mix(eyeY, y, share));
      const bulgeM = (0.87 * alongM * (lengthM - alongM)) / 2 / EARTH_RADIUS_M;
      if (groundM + bulgeM > mix(eyeM, targetM, share)) return false;
    }
    return true;
  };
};

/** Processor time, which other work on the machine disturbs less than the clock's. */
const processorMs = (folder: string, words: (string | number)[]) => {
  const {status, stderr} = spawnSync(
    'bash',
    ['-c', 'TIMEFORMAT="%3U %3S"; time "$@"', 'bash', ...words.map(String)],
    {cwd: folder, encoding: 'utf8', env: {...process.env, LC_ALL: 'C'}},
  );
  if (status !== 0) throw new Error(stderr);
  const [user, system] = stderr.trim().split(/\s/).slice(-2).map(Number);
  return 1000 * (user + system);
};

/** GDAL's verdicts on the heights of zoom `z`, warped to true distances from the spot, and its least processor time. */
export const gdalViewshed = async (
  ports: SightPorts,
  centre: LatLon,
  wanted: Reach,
  runs = 1,
) => {
  const {z, radiusM, fromM, toM} = wanted;
  const cellM = cellSizeM(centre.lat, z);
  const reach = Math.ceil(radiusM / cellM) + 2;
  const {world, side, left, top, metres} = await heightsAround(
    ports,
    centre,
    wanted,
  );

  const folder = mkdtempSync(join(tmpdir(), 'viewshed-'));
  const run = (program: string, ...words: (string | number)[]) =>
    execFileSync(program, ['-q', ...words.map(String)], {cwd: folder});
  try {
    const unit = (2 * Math.PI * EARTH_RADIUS_M) / world;
    writeFileSync(join(folder, 'heights.raw'), metres);
    writeFileSync(
      join(folder, 'heights.vrt'),
      `<VRTDataset rasterXSize="${side}" rasterYSize="${side}">
        <SRS>+proj=merc +R=${EARTH_RADIUS_M}</SRS>
        <GeoTransform>${[(left - world / 2) * unit, unit, 0, (world / 2 - top) * unit, 0, -unit]}</GeoTransform>
        <VRTRasterBand dataType="Float32" band="1" subClass="VRTRawRasterBand">
          <SourceFilename relativeToVRT="1">heights.raw</SourceFilename>
        </VRTRasterBand>
      </VRTDataset>`,
    );
    const edge = (reach + 0.5) * cellM;
    const count = 2 * reach + 1;
    run(
      'gdalwarp',
      '-t_srs',
      `+proj=aeqd +lat_0=${centre.lat} +lon_0=${centre.lon} +R=${EARTH_RADIUS_M}`,
      ...['-te', -edge, -edge, edge, edge, '-ts', count, count],
      ...['-r', 'cubic', 'heights.vrt', 'true.tif'],
    );
    const times = Array.from({length: runs}, () =>
      processorMs(folder, [
        ...['gdal_viewshed', '-q'],
        ...['-ox', 0, '-oy', 0, '-oz', fromM, '-tz', toM, '-cc', 0.87],
        ...['-f', 'ENVI', 'true.tif', 'seen.raw'],
      ]),
    );
    const tookMs = Math.min(...times);
    const seen = readFileSync(join(folder, 'seen.raw'));
    const sees = (place: LatLon) => {
      const cells = distanceM(centre, place) / cellM;
      const bearing = bearingDeg(centre, place) * RADIANS;
      const column = reach + Math.round(cells * Math.sin(bearing));
      const row = reach - Math.round(cells * Math.cos(bearing));
      return seen[row * count + column] === 255;
    };
    return {sees, tookMs};
  } finally {
    rmSync(folder, {recursive: true});
  }
};
