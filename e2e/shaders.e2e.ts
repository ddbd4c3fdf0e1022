import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';
import {promisify} from 'node:util';

import {tileAt} from '@/model/geo/mercator';
import type {Pixels} from '@/model/pictures/types';
import {createTerrainPainter} from '@/model/relief/createTerrainPainter';
import {
  DEFAULT_LOOK,
  TERRAIN_STYLES,
  type TerrainLook,
} from '@/model/relief/types';
import {FUJI, TAKAO} from '@e2e/support/app';
import {openGpuDrawing} from '@e2e/support/gpuDrawing';
import {expect, needsSharedData, test} from '@e2e/support/test';
import {createCpuDrawing} from '@scripts/lib/cpuDrawing';
import {drawSurvey} from '@scripts/lib/drawSurvey';
import {readSurvey} from '@scripts/lib/readSurvey';
import {coastAt, surveyOf} from '@testing/madeUpGround';
import {createMirrorElevation} from '@testing/mirrorElevation';
import {sharedPath} from '@testing/sharedData';

const widestGap = ({rgba: a}: Pixels, {rgba: b}: Pixels) =>
  a.reduce((widest, level, at) => Math.max(widest, Math.abs(level - b[at])), 0);

const centimetreBands = (fromM: number): TerrainLook => ({
  ...DEFAULT_LOOK,
  palette: {
    id: '',
    name: '',
    isBanded: true,
    stops: ['#d02020', '#20d020', '#2020d0', '#d0d020'].map((color, cm) => ({
      eleM: fromM + cm / 100,
      color,
    })),
  },
});

test('every style is the same on the GPU as on the CPU', async ({page}) => {
  const [gpu, cpu] = [await openGpuDrawing(page), await createCpuDrawing()];
  const coast = surveyOf(96, 5, coastAt);
  const plainAt = (metres: number) =>
    surveyOf(32, 5, x => metres + (x - 14) / 100);
  const cases = [
    ...[...TERRAIN_STYLES, 'hillshade' as const].map(
      style => [coast, {...DEFAULT_LOOK, style}] as const,
    ),
    ...[-0.02, 3775.98].map(
      metres => [plainAt(metres), centimetreBands(metres)] as const,
    ),
  ];
  for (const [survey, look] of cases) {
    const onGpu = await drawSurvey(gpu, survey, look);
    const onCpu = await drawSurvey(cpu, survey, look);
    expect.soft(widestGap(onGpu, onCpu), look.style).toBeLessThanOrEqual(2);
  }
  expect(
    widestGap(
      await drawSurvey(gpu, coast, DEFAULT_LOOK, 48),
      await drawSurvey(gpu, coast),
    ),
  ).toBe(0);
});

test.describe('on real ground', () => {
  needsSharedData('gdaldem');

  test('tiles are the same on the GPU as on the CPU', async ({page}) => {
    const [gpu, cpu] = [await openGpuDrawing(page), await createCpuDrawing()];
    const painter = createTerrainPainter(
      await createMirrorElevation(),
      DEFAULT_LOOK,
      null,
    );
    const tiles = {
      overview: tileAt(FUJI, 8),
      hills: tileAt(TAKAO, 14),
      enlargedCoast: tileAt({lat: 35.3, lon: 139.482}, 16),
      laserSurvey: tileAt({lat: 46.455, lon: 15.84}, 18),
    };
    for (const [name, tile] of Object.entries(tiles)) {
      const {picture} = await painter.paint(tile, {scale: 1});
      const onGpu = await gpu.toPixels(picture!);
      const onCpu = await cpu.toPixels(picture!);
      // A byte rounded the other way between passes shows on a shore or an edge.
      const apart = onGpu.rgba.filter(
        (level, at) => Math.abs(level - onCpu.rgba[at]) > 2,
      );
      expect.soft(apart.length / onGpu.rgba.length, name).toBeLessThan(0.002);
      expect.soft(widestGap(onGpu, onCpu), name).toBeLessThanOrEqual(16);
    }
  });

  // The relief command draws the same pictures, but takes minutes on the CPU.
  test('the default style shows fine relief better than VAT combined', async ({
    page,
  }) => {
    const [gpu, cpu] = [await openGpuDrawing(page), await createCpuDrawing()];
    const server = createServer(async (request, response) => {
      const [dem, png] = (await json(request)) as string[];
      const survey = await readSurvey(dem);
      const pixels = await drawSurvey(gpu, survey, DEFAULT_LOOK, survey.width);
      writeFileSync(png, await cpu.toFile(pixels, 'png'));
      response.end();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const {port} = server.address() as AddressInfo;
    const ask = `fetch('http://127.0.0.1:${port}', {method: 'POST', body: JSON.stringify(process.argv.slice(1))})`;
    const sites = readdirSync(sharedPath('relief/sites'));
    const {stdout} = await promisify(execFile)(sharedPath('relief/score'), [
      `node -e "${ask}" {dem} {png}`,
      ...sites.map(site => sharedPath('relief/sites', site)),
    ]).finally(() => server.close());

    const [faint, typical, grain, landform] = /^all .*/m
      .exec(stdout)![0]
      .match(/[\d.]+/g)!
      .map(Number);
    expect(faint, stdout).toBeGreaterThanOrEqual(0.55);
    expect(typical, stdout).toBeGreaterThanOrEqual(1.2);
    expect(grain, stdout).toBeLessThanOrEqual(3);
    expect(landform, stdout).toBeGreaterThanOrEqual(0.55);
  });
});
