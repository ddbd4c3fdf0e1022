import {parseArgs} from 'node:util';

import {describeFault} from '@/translations/describeFault';
import {fromCaller} from '@scripts/lib/fromCaller';
import {readFixes, readPlan, replayWalk} from '@scripts/lib/replayWalk';

const USAGE = 'Usage: npm run -s replay -- FIXES.csv [--follow PLAN.gpx]';

const replay = async () => {
  const {values, positionals} = parseArgs({
    options: {follow: {type: 'string'}},
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const fixes = readFixes(fromCaller(positionals[0]));
  const plan = values.follow
    ? await readPlan(fromCaller(values.follow))
    : undefined;
  console.log(JSON.stringify(await replayWalk(fixes, plan)));
};

replay().catch((error: unknown) => {
  console.error(describeFault(error));
  process.exitCode = 1;
});
