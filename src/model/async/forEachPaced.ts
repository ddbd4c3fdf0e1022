import {createPacer, type Job} from '@/model/async/pacer';

const VALUES_PER_PAUSE = 100;

/** Visits each of a long list without holding the thread. */
export const forEachPaced = async <Value>(
  values: readonly Value[],
  visit: (value: Value, index: number) => void,
  job?: Job,
) => {
  const pace = createPacer(job);
  for (let index = 0; index < values.length; index++) {
    visit(values[index], index);
    if (index % VALUES_PER_PAUSE === VALUES_PER_PAUSE - 1) await pace();
  }
};
