import type {Fix} from '@/model/recording/types';

/** No fix waits this long to be delivered. A week counter's rollover is 19 years. */
const WRONG_DATE_MS = 365 * 86_400_000;
/** Repeats of delivered fixes are no older than this… */
const REPEAT_MS = 60_000;
/** …and do not go on ticking for this many deliveries. */
const TICKS_TO_BELIEVE = 3;
/** A correction holds while it dates fixes this near the phone's clock. */
const DELAY_MS = 600_000;

/**
 * Gives fixes the phone's time when the receiver's date is years out, or has
 * stepped back and ticks on. One correction serves them all, so that their
 * spacing stays, and a repeat is still a repeat.
 */
export const createRedater = () => {
  let correctionMs = 0;
  let ticks = 0;
  let tickedTo = -Infinity;

  return (batch: Fix[], now: number, latestTime: number): Fix[] => {
    let newest = -Infinity;
    for (const {time} of batch) if (time > newest) newest = time;
    const isBehind =
      newest < latestTime - REPEAT_MS && newest < now - REPEAT_MS;
    ticks = isBehind ? (newest > tickedTo ? ticks + 1 : ticks) : 0;
    tickedTo = isBehind ? newest : -Infinity;

    const isWrong = ({time}: Fix) =>
      ticks >= TICKS_TO_BELIEVE || Math.abs(time - now) > WRONG_DATE_MS;
    if (!batch.some(isWrong)) return batch;
    const newestWrong = batch
      .filter(isWrong)
      .reduce((most, {time}) => Math.max(most, time), -Infinity);
    if (
      !correctionMs ||
      Math.abs(newestWrong + correctionMs - now) > DELAY_MS
    ) {
      correctionMs = now - newestWrong;
    }
    return batch.map(fix =>
      isWrong(fix) ? {...fix, time: fix.time + correctionMs} : fix,
    );
  };
};
