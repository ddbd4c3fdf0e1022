import {writeFileSync} from 'node:fs';

import {createCpuDrawing} from '@scripts/lib/cpuDrawing';
import {drawSurvey} from '@scripts/lib/drawSurvey';
import {fromCaller} from '@scripts/lib/fromCaller';
import {readSurvey} from '@scripts/lib/readSurvey';

const USAGE = 'Usage: npm run -s relief -- DEM.tif OUT.png';

const relief = async (paths: string[]) => {
  if (paths.length !== 2) throw new Error(USAGE);
  const [dem, png] = paths.map(fromCaller);
  const [drawing, survey] = await Promise.all([
    createCpuDrawing(),
    readSurvey(dem),
  ]);
  writeFileSync(
    png,
    await drawing.toFile(await drawSurvey(drawing, survey), 'png'),
  );
};

relief(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
