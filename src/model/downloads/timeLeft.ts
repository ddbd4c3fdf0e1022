const FEWEST_SAMPLES = 6;
const MOST_SAMPLES = 30;

/** Feed it the count done at intervals; it answers by the recent speed. */
export const createTimeLeft = (total: number) => {
  const samples: {done: number; at: number}[] = [];
  return (done: number, at: number) => {
    samples.push({done, at});
    if (samples.length > MOST_SAMPLES) samples.shift();
    const [first] = samples;
    return samples.length >= FEWEST_SAMPLES && done > first.done
      ? ((total - done) * (at - first.at)) / (done - first.done)
      : undefined;
  };
};
