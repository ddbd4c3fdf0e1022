import {writeFileSync} from 'node:fs';

import {strToU8, zipSync} from 'fflate';

import {
  cellSizeM,
  latOfMercator,
  lonOfMercator,
  TILE_CELLS,
} from '@/model/geo/mercator';
import {WALK_FILE, type SampleStep} from '@/model/sample/archive';
import {SAMPLE_BLOCK, SAMPLE_ISLAND, SAMPLE_TILES} from '@/model/sample/island';
import {createChance} from '@scripts/sample/chance';
import {
  buildCastle,
  digChannel,
  farmCorner,
  farmThePlain,
  raiseTomb,
  runRiver,
  terraceHillside,
} from '@scripts/sample/earthworks';
import {
  gap,
  heightAt,
  highestNear,
  resample,
  type Spot,
} from '@scripts/sample/field';
import {CONE, growLandform} from '@scripts/sample/landform';
import {cutTread, findWay, roundOff} from '@scripts/sample/path';
import {cutTiles} from '@scripts/sample/tiles';
import {trailMapOf} from '@scripts/sample/trailMap';
import {cutTrailTiles} from '@scripts/sample/trailTiles';

const FOLDER = 'src/assets/sample';
const SIDE_M = cellSizeM(SAMPLE_ISLAND.lat, SAMPLE_BLOCK.z) * TILE_CELLS;
const SIDE_CELLS = TILE_CELLS << (SAMPLE_TILES.maxZoom - SAMPLE_BLOCK.z);
const FIX_EVERY_M = 6;
const WALK_MS = 1.25;
const CLIMB_MS = 600 / 3600;

const chance = createChance('island');
const field = growLandform(SIDE_CELLS, SIDE_M, chance);

const summit = highestNear(field, [150, -450], 400);
const castle = highestNear(field, [-490, 300], 40);
const tomb: Spot = [-110, 850];
const terraces: Spot = [215, 425];
const trailhead = farmCorner(0, 6.6);
const foot = farmCorner(0, -4);

farmThePlain(field, chance);
digChannel(field, [farmCorner(-4.5, 4.5), farmCorner(2.6, 0.4)], 3, 0.3);
const river = runRiver(
  field,
  [
    [345, 380],
    [350, 760],
    [400, 1000],
    [370, 1220],
  ],
  chance,
);
terraceHillside(field, terraces, 105);
raiseTomb(field, tomb);
const walkable = resample(field, SIDE_CELLS / 2);
buildCastle(field, castle, -0.7);
const way = roundOff(
  [
    trailhead,
    ...findWay(walkable, foot, castle),
    ...findWay(walkable, castle, summit).slice(1),
  ],
  5,
);
cutTread(field, way);

const placeOf = (spot: Spot) => {
  const [x, y] = [SAMPLE_BLOCK.x, SAMPLE_BLOCK.y].map(
    (tile, axis) => (tile + 0.5 + spot[axis] / SIDE_M) / 2 ** SAMPLE_BLOCK.z,
  );
  return {
    lat: Number(latOfMercator(y).toFixed(6)),
    lon: Number(lonOfMercator(x).toFixed(6)),
    eleM: Number(heightAt(field, spot).toFixed(1)),
  };
};

/** Timed by Naismith's rule. */
const walk: SampleStep[] = [{...placeOf(trailhead), atS: 0}];
let last = trailhead;
for (const spot of way) {
  const runM = gap(last, spot);
  if (runM < FIX_EVERY_M) continue;
  const climbM = Math.max(0, heightAt(field, spot) - heightAt(field, last));
  const atS =
    walk[walk.length - 1].atS + Math.round(runM / WALK_MS + climbM / CLIMB_MS);
  walk.push({...placeOf(spot), atS});
  last = spot;
}

const peak = (en: string, ja: string, near: Spot) => ({
  ...placeOf(highestNear(field, near, 150)),
  name: {en, ja},
});

const places = {
  peaks: [
    peak('Mt Sample', '見本岳', summit),
    peak('Sample Cone', '見本富士', CONE),
    peak('North Sample Peak', '見本北峰', [640, -1090]),
    peak('East Sample Peak', '見本東峰', [850, -380]),
    peak('Sample Knoll', '見本丘', [-700, 1000]),
    peak('Sample Islet', '見本小島', [1120, 1640]),
  ],
  points: {
    trailhead: placeOf(trailhead),
    ditch: placeOf(farmCorner(-0.95, 2.45)),
    tomb: placeOf(tomb),
    terraces: placeOf(terraces),
    castle: placeOf(castle),
    summit: placeOf(summit),
  },
};

const wayBetween = (from: Spot, to: Spot) =>
  roundOff(findWay(walkable, from, to), 5);
const along = (line: Spot[], share: number) =>
  line[Math.floor(share * (line.length - 1))];
const ridgeTrail = wayBetween(summit, highestNear(field, [640, -1090], 150));

const trailMap = trailMapOf({
  placeOf,
  peaks: places.peaks,
  lines: {
    walk: way,
    coneTrail: wayBetween(summit, highestNear(field, CONE, 150)),
    ridgeTrail,
    farmTrack: [farmCorner(-4, -4), foot, farmCorner(2, -4)],
    river,
  },
  spots: {
    trailhead: farmCorner(0.6, 6.4),
    castle: [castle[0] - 60, castle[1] - 50],
    hut: along(ridgeTrail, 0.45),
    spring: along(way, 0.75),
    camp: farmCorner(-4, -4),
    village: farmCorner(-5, 3),
  },
});

const save = async () => {
  const archive = zipSync(
    {
      ...(await cutTiles(field)),
      ...cutTrailTiles(trailMap),
      [WALK_FILE]: [strToU8(JSON.stringify(walk)), {level: 9}],
    },
    {level: 0, mtime: new Date(2020, 0)},
  );
  writeFileSync(`${FOLDER}/island.zip`, archive);
  writeFileSync(
    `${FOLDER}/places.json`,
    JSON.stringify(places, null, 2) + '\n',
  );
  console.log(`${FOLDER}/island.zip: ${archive.length} bytes`);
};

void save();
