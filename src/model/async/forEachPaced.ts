import {createPacer, type Job} from '@/model/async/pacer';

const VALUES_PER_PAUSE = 100;

/** Visits each of a long list without holding the thread. */
export const forEachPaced = async <Value>(
  values: readonly Value[],
  visit: (value: Value, index: number) => void,
  job?: Job,
) => {
  const pace = createPacer(job);
  // A loop in an async function runs as a generator's, which Hermes is slower at.
  const visitFrom = (first: number) => {
    const end = Math.min(first + VALUES_PER_PAUSE, values.length);
    for (let index = first; index < end; index++) visit(values[index], index);
  };
  for (let first = 0; first < values.length; first += VALUES_PER_PAUSE) {
    visitFrom(first);
    if (first + VALUES_PER_PAUSE <= values.length) await pace();
  }
};
