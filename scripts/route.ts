import {existsSync} from 'node:fs';

import {UserError} from '@/model/errors/UserError';
import {parseCoordinates} from '@/model/geo/coordinates';
import {trackStats} from '@/model/recording/trackStats';
import {createRouter} from '@/model/routing/router';
import {describeFault} from '@/translations/describeFault';
import {folderTiles} from '@scripts/lib/folderTiles';
import {fromCaller} from '@scripts/lib/fromCaller';

const USAGE = `Usage: npm run -s route -- TILES LAT,LON LAT,LON
TILES is a folder of vector tiles, as Z/X/Y.pbf.`;

const route = async ([folder, ...ends]: string[]) => {
  const [from, to] = ends.map(text => parseCoordinates(text));
  if (ends.length !== 2 || !from || !to || !existsSync(fromCaller(folder))) {
    throw new Error(USAGE);
  }
  const router = createRouter({tiles: folderTiles(fromCaller(folder))});
  const leg = await router.findLeg(from, to);
  if (leg.kind !== 'trail')
    throw new UserError(`planning.no_trail.${leg.kind}`);
  const points = [from, ...leg.bends, to].map(({lat, lon}) => ({lat, lon}));
  const {distanceM} = await trackStats(points);
  console.log(JSON.stringify({distanceM, points}));
};

route(process.argv.slice(2)).catch((error: unknown) => {
  console.error(describeFault(error));
  process.exitCode = 1;
});
