import TinyQueue from 'tinyqueue';

import type {Field} from '@scripts/sample/field';

const stepsOf = (size: number) => [
  ...[-1, 1, -size, size],
  ...[-size - 1, -size + 1, size - 1, size + 1],
];
const lengthOf = (step: number) => (step < 4 ? 1 : Math.SQRT2);

/** Raises each hollow to its outlet, so that all rain reaches the sea. */
const fillHollows = ({size, h}: Field) => {
  const steps = stepsOf(size);
  const isDone = Uint8Array.from(h, height => Number(height <= 0));
  const queue = new TinyQueue<number>([], (a, b) => h[a] - h[b]);
  h.forEach((height, i) => {
    if (height <= 0 && steps.some(step => h[i + step] > 0)) queue.push(i);
  });
  for (let i = queue.pop(); i !== undefined; i = queue.pop()) {
    for (const step of steps) {
      if (isDone[i + step] !== 0) continue;
      isDone[i + step] = 1;
      h[i + step] = Math.max(h[i + step], h[i] + 0.005);
      queue.push(i + step);
    }
  }
};

type Weather = {
  rounds: number;
  /** The slope at which a stream that drains one square metre is at rest. */
  steepness: Float32Array;
  /** The share of the way to that rest which a round covers. */
  pace: number;
  /** The share of a cell's bulge that creeps away in a round. */
  creep: number;
  random: () => number;
};

const STEEPEST_SLOPE = 1.25;
const CONCAVITY = 0.33;

/**
 * Stream-power erosion (Braun and Willett, 2013). Water picks its way downhill
 * by chance, or valleys would follow the grid.
 */
export const erode = (field: Field, weather: Weather) => {
  const {size, cellM, h} = field;
  const steps = stepsOf(size);
  const land = Int32Array.from(h.keys()).filter(i => h[i] > 0);
  const outlets = new Int32Array(h.length);
  const runs = new Float32Array(h.length);
  const areas = new Float32Array(h.length);
  const inflows = new Uint8Array(h.length);
  const order = new Int32Array(land.length);

  const route = () => {
    inflows.fill(0);
    for (const i of land) {
      let total = 0;
      outlets[i] = 0;
      runs[i] = 0;
      for (let s = 0; s < 8; s++) {
        const slope = (h[i] - Math.max(0, h[i + steps[s]])) / lengthOf(s);
        if (slope <= 0) continue;
        total += slope ** 3;
        if (weather.random() * total > slope ** 3) continue;
        outlets[i] = i + steps[s];
        runs[i] = lengthOf(s) * cellM;
      }
      inflows[outlets[i]]++;
    }
  };

  /** Lists the land from the ridges down, summing the area that drains through. */
  const gather = () => {
    areas.fill(cellM * cellM);
    let count = 0;
    for (const i of land) if (inflows[i] === 0) order[count++] = i;
    for (let n = 0; n < count; n++) {
      const outlet = outlets[order[n]];
      areas[outlet] += areas[order[n]];
      if (--inflows[outlet] === 0 && h[outlet] > 0) order[count++] = outlet;
    }
  };

  for (let round = 0; round < weather.rounds; round++) {
    if (round % 10 === 0) fillHollows(field);
    route();
    gather();
    for (let n = land.length - 1; n >= 0; n--) {
      const i = order[n];
      if (runs[i] === 0) continue;
      const free = weather.steepness[i] / areas[i] ** CONCAVITY;
      const slope = STEEPEST_SLOPE * Math.tanh(free / STEEPEST_SLOPE);
      const base = Math.max(0, h[outlets[i]]);
      const lag = Math.min(1, (weather.pace * Math.sqrt(areas[i])) / runs[i]);
      const rest = base + slope * runs[i];
      h[i] = Math.max(base + 0.002, h[i] + (rest - h[i]) * lag);
    }
    const before = h.slice();
    for (const i of land) {
      const around =
        before[i - 1] + before[i + 1] + before[i - size] + before[i + size];
      h[i] = Math.max(0.01, h[i] + weather.creep * (around / 4 - h[i]));
    }
  }
};
