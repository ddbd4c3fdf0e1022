import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {UserError} from '@/model/errors/UserError';
import {importItems} from '@/model/formats/importItems';
import {createPlan, planPoints, type Plan} from '@/model/guidance/plan';
import {createPlanGuide} from '@/model/guidance/planGuide';
import type {GuidanceEvent} from '@/model/guidance/types';
import {createFixGate} from '@/model/recording/fixGate';
import {createRecorder} from '@/model/recording/recorder';
import type {Fix} from '@/model/recording/types';

const THRESHOLD_M = 50;

export const readFixes = (path: string): Fix[] => {
  const [header, ...rows] = readFileSync(path, 'utf8').trim().split(/\r?\n/);
  const columns = header.split(',').map(name => name.trim());
  return rows.map((row, index) => {
    const cells = row.split(',');
    const text = (name: string) => cells[columns.indexOf(name)]?.trim();
    const number = (name: string) => (text(name) ? +text(name) : undefined);
    const fix = {
      time: Date.parse(text('time')),
      lat: number('lat') ?? NaN,
      lon: number('lon') ?? NaN,
      ele: number('ele'),
      accuracyM: number('accuracyM') ?? NaN,
      speedMs: number('speedMs'),
    };
    if (Object.values(fix).some(Number.isNaN)) {
      throw new Error(`${path}, line ${index + 2}, is no fix`);
    }
    return fix;
  });
};

/** The file's tracks and routes that have points, and its named points. */
export const readLines = async (path: string) => {
  const items = await importItems(
    {name: path, bytes: readFileSync(path)},
    {folderId: null, newId: randomUUID, now: Date.now()},
  );
  return {
    lines: items
      .filter(item => item.kind === 'track' || item.kind === 'route')
      .filter(line => line.points.length > 0),
    landmarks: items.filter(item => item.kind === 'point'),
  };
};

export const readPlan = async (path: string) => {
  const {lines, landmarks} = await readLines(path);
  if (lines.length === 0) throw new UserError('guidance.errors.empty');
  return createPlan(planPoints(lines[0], false), landmarks);
};

/** Feeds the fixes one by one to the recorder and, with a plan, to guidance. */
export const replayWalk = async (fixes: readonly Fix[], plan?: Plan) => {
  const recorder = await createRecorder();
  for (const fix of fixes) recorder.take([fix], fix.time);
  if (!plan) return recorder.stats();

  const gate = createFixGate();
  const guide = createPlanGuide(plan);
  const events: (GuidanceEvent & {fix: number})[] = [];
  let leftM = plan.course.lengthM;
  const remainingM = fixes.map((received, fix) => {
    for (const passed of gate([received], received.time)) {
      const result = guide.step(passed, THRESHOLD_M);
      leftM = result?.progress.remainingM ?? leftM;
      for (const event of result?.events ?? []) events.push({fix, ...event});
    }
    return leftM;
  });
  return {...recorder.stats(), remainingM, events};
};
