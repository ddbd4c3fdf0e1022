import {createPacer, type Job} from '@/model/async/pacer';
import {centimetresOf, NO_DATA, wordsOf} from '@/model/elevation/heightGrid';
import {readDataZoom, readGrid} from '@/model/elevation/readGrid';
import type {Reading} from '@/model/elevation/reading';
import {Mesh, type HeightSample, type MeshCode} from '@/model/elevation/types';
import {growWindow} from '@/model/elevation/windows';
import {
  cellSizeM,
  mercatorX,
  mercatorY,
  TILE_CELLS,
  tileAt,
  tileKey,
} from '@/model/geo/mercator';
import {wrapDegrees} from '@/model/geo/sphere';
import type {LatLon, TileId} from '@/model/geo/types';

const FINEST_ZOOM = 18;
const TILES_AT_ONCE = 8;
const PLACES_PER_STEP = 256;
/** The world source is a 30 m survey up to this zoom, and local ones beyond. */
const WORLD_SURVEY_ZOOM = 13;
const SURVEY_SPACING_M: Partial<Record<MeshCode, number>> = {
  [Mesh.m1]: 1,
  [Mesh.m5]: 5,
  [Mesh.m10]: 10,
  [Mesh.world]: 30,
};

const spacingOf = (mesh: MeshCode, zoom: number, lat: number) => {
  const isLocal = mesh === Mesh.world && zoom > WORLD_SURVEY_ZOOM;
  const surveyM = isLocal ? 1 : (SURVEY_SPACING_M[mesh] ?? 0);
  return Math.max(surveyM, cellSizeM(lat, zoom));
};

const catmullRom = (a: number, b: number, c: number, d: number, t: number) =>
  b +
  0.5 *
    t *
    (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));

/** Bicubic, in centimetres. Cells without ground take the nearest cell's height. */
const interpolate = (
  words: Int32Array,
  width: number,
  x: number,
  y: number,
) => {
  const nearest = words[Math.floor(y) * width + Math.floor(x)];
  const [column, row] = [Math.floor(x - 0.5), Math.floor(y - 0.5)];
  const at = (i: number) =>
    centimetresOf(words[i] === NO_DATA ? nearest : words[i]);
  const along = (i: number) =>
    catmullRom(at(i - 1), at(i), at(i + 1), at(i + 2), x - 0.5 - column);
  const i = row * width + column;
  return catmullRom(
    along(i - width),
    along(i),
    along(i + width),
    along(i + 2 * width),
    y - 0.5 - row,
  );
};

/** Reads just the cells around the places of one tile. */
const sampleTile = async (
  open: () => Reading,
  tile: TileId,
  places: LatLon[],
  pace: () => Promise<void>,
) => {
  const {zoom: z, isStandIn} = await readDataZoom(open(), tile);
  const world = TILE_CELLS * 2 ** z;
  const xs = places.map(({lon}) => mercatorX(wrapDegrees(lon)) * world);
  const ys = places.map(({lat}) => mercatorY(lat) * world);
  const [left, top] = [xs, ys].map(values =>
    Math.floor(values.reduce((a, b) => Math.min(a, b))),
  );
  const [right, bottom] = [xs, ys].map(values =>
    Math.floor(values.reduce((a, b) => Math.max(a, b))),
  );
  const window = growWindow(
    {z, left, top, width: right - left + 1, height: bottom - top + 1},
    2,
  );
  const {grid, zooms} = await readGrid(open(), window);
  const words = wordsOf(grid.packed);
  const standIn = (grid.state === 'standIn' ||
    (isStandIn && grid.state === 'complete')) && {isStandIn: true};
  const samples: HeightSample[] = [];
  for (let n = 0; n < places.length; n++) {
    const [x, y] = [xs[n] - window.left, ys[n] - window.top];
    const cell = Math.floor(y) * window.width + Math.floor(x);
    const mesh =
      grid.state === 'missing' ? Mesh.unknown : (grid.meshes[cell] as MeshCode);
    let eleM = mesh === Mesh.sea ? 0 : NaN;
    if (mesh > Mesh.sea) eleM = interpolate(words, window.width, x, y) / 100;
    const spacingM = spacingOf(mesh, zooms[mesh] ?? z, places[n].lat);
    samples.push({eleM, mesh, spacingM, ...standIn});
    if (n % PLACES_PER_STEP === 0) await pace();
  }
  return samples;
};

export const sampleHeights = async (
  open: () => Reading,
  places: readonly LatLon[],
  {maxZoom = FINEST_ZOOM, ...job}: Job & {maxZoom?: number},
) => {
  const pace = createPacer(job);
  const byTile = new Map<string, {tile: TileId; indices: number[]}>();
  for (let i = 0; i < places.length; i++) {
    const tile = tileAt(places[i], Math.min(maxZoom, FINEST_ZOOM));
    const group = byTile.get(tileKey(tile)) ?? {tile, indices: []};
    byTile.set(tileKey(tile), group);
    group.indices.push(i);
    if (i % PLACES_PER_STEP === 0) await pace();
  }
  const groups = [...byTile.values()];
  const samples = new Array<HeightSample>(places.length);
  for (let done = 0; done < groups.length; done += TILES_AT_ONCE) {
    const batch = groups.slice(done, done + TILES_AT_ONCE);
    await Promise.all(
      batch.map(async ({tile, indices}) => {
        const own = indices.map(i => places[i]);
        const found = await sampleTile(open, tile, own, pace);
        indices.forEach((i, n) => (samples[i] = found[n]));
      }),
    );
    job.onProgress?.((done + batch.length) / groups.length);
  }
  return samples;
};
