import {spawnSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';

import {writeArrayBuffer} from 'geotiff';
import {PNG} from 'pngjs';

import {createCpuDrawing} from '@scripts/lib/cpuDrawing';
import {drawSurvey} from '@scripts/lib/drawSurvey';
import {coastAt, surveyOf} from '@testing/madeUpGround';

const folder = mkdtempSync(join(tmpdir(), 'relief-'));
afterAll(() => rmSync(folder, {recursive: true}));

const relief = (...paths: string[]) =>
  spawnSync(
    'npm',
    [
      '--prefix',
      resolve(__dirname, '..'),
      'run',
      '-s',
      'relief',
      '--',
      ...paths,
    ],
    {cwd: folder, encoding: 'utf8'},
  );

test('the command draws a GeoTIFF with holes, by relative paths', async () => {
  const survey = surveyOf(50, 5, coastAt);
  const heights = Float32Array.from(survey.heights);
  const file = writeArrayBuffer(
    // One value is tagged as no data, and the others are its usual stand-ins.
    heights.map((metres, at) =>
      Number.isNaN(metres) ? [-999, -9999, -3.4e38][at % 3] : metres,
    ),
    {
      width: 50,
      height: 50,
      ModelPixelScale: [5, 5, 0],
      ModelTiepoint: [0, 0, 0, 400000, 3900000, 0],
      GTModelTypeGeoKey: 1,
      ProjectedCSTypeGeoKey: 32654,
      GDAL_NODATA: '-999',
    },
  );
  writeFileSync(join(folder, 'in.tif'), Buffer.from(file));
  expect(relief('in.tif', 'out.png')).toMatchObject({status: 0, stdout: ''});

  const {rgba} = await drawSurvey(await createCpuDrawing(), {
    ...survey,
    heights,
  });
  const {data} = PNG.sync.read(readFileSync(join(folder, 'out.png')));
  expect(Buffer.compare(data, rgba)).toBe(0);
});

test('a file that is no GeoTIFF fails and writes nothing', () => {
  writeFileSync(join(folder, 'bad.tif'), 'not a picture');
  expect(relief('bad.tif', 'bad.png').status).toBe(1);
  expect(existsSync(join(folder, 'bad.png'))).toBe(false);
});
