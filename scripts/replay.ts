import {parseArgs} from 'node:util';

import {describeFault} from '@/translations/describeFault';
import {fromCaller} from '@scripts/lib/fromCaller';
import {
  firstLine,
  offlineFigures,
  readFixes,
  readItems,
  replayWalk,
} from '@scripts/lib/replayWalk';

const USAGE = `Usage: npm run -s replay -- FIXES.csv [--follow PLAN.gpx]
       npm run -s replay -- TRACK.gpx|TRACK.gdb`;

const replay = async () => {
  const {values, positionals} = parseArgs({
    options: {follow: {type: 'string'}},
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const path = fromCaller(positionals[0]);
  if (/\.(gpx|gdb)$/i.test(path)) {
    if (values.follow) throw new Error(USAGE);
    return offlineFigures(firstLine(await readItems(path)));
  }
  const plan = values.follow
    ? await readItems(fromCaller(values.follow))
    : undefined;
  return replayWalk(readFixes(path), plan);
};

replay()
  .then(result => console.log(JSON.stringify(result)))
  .catch((error: unknown) => {
    console.error(describeFault(error));
    process.exitCode = 1;
  });
