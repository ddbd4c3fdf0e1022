import {readFileSync, writeFileSync} from 'node:fs';
import {resolve} from 'node:path';

import {fromArrayBuffer} from 'geotiff';

import {createCpuDrawing} from '@scripts/lib/cpuDrawing';
import {drawSurvey, type Survey} from '@scripts/lib/drawSurvey';

const USAGE = 'Usage: npm run -s relief -- DEM.tif OUT.png';
const GEOGRAPHIC_MODEL = 2;

const fromCaller = (path: string) => resolve(process.env.INIT_CWD ?? '', path);

const readSurvey = async (path: string): Promise<Survey> => {
  const file = await fromArrayBuffer(new Uint8Array(readFileSync(path)).buffer);
  const image = await file.getImage();
  if (image.getGeoKeys()?.GTModelTypeGeoKey === GEOGRAPHIC_MODEL) {
    throw new Error(`${path} is in degrees. Project it first, with gdalwarp.`);
  }
  const [band] = await image.readRasters({samples: [0]});
  const noData = Math.fround(image.getGDALNoData() ?? NaN);
  return {
    heights: Float32Array.from(band).map(metres =>
      metres === noData ? NaN : metres,
    ),
    width: image.getWidth(),
    height: image.getHeight(),
    cellM: Math.abs(image.getResolution()[0]),
  };
};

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
