const WRONG_WAY_M = 60;
const RIGHT_WAY_M = 25;
/** On the plan's own path, as far as a receiver can tell. */
const CLOSE_M = 8;
const CLOSE_ACCURACIES = 1.5;
/** A fork begins about this far before the receiver can tell. */
const FORK_M = 40;
const SETTLED_M = 60;
/** Longer beside the plan than this, and it is the plan that is drawn aside. */
const LONGEST_FORK_M = 300;
const SCATTER_M = 5;

/** Notices a walk against the plan's direction, and its end. */
export const createDirectionWatch = () => {
  let extremeM = 0;
  let isWrong = false;
  return (alongM: number, isAfresh: boolean) => {
    const turnedM = isWrong ? alongM - extremeM : extremeM - alongM;
    if (isAfresh) isWrong = false;
    else if (turnedM > (isWrong ? RIGHT_WAY_M : WRONG_WAY_M))
      isWrong = !isWrong;
    else if (turnedM > 0) return isWrong;
    extremeM = alongM;
    return isWrong;
  };
};

/**
 * Tells when the walker is further along than where they left the plan's path.
 * Going back to that place is retracing a fork, not walking the plan backwards.
 */
export const createForkWatch = () => {
  let leftAtM = Infinity;
  let hasStrayed = false;
  let closeForM = 0;
  return (alongM: number, offM: number, accuracyM: number, stepM: number) => {
    const closeM = Math.max(CLOSE_M, CLOSE_ACCURACIES * accuracyM);
    const isClose = offM <= closeM;
    closeForM = isClose ? closeForM + stepM : 0;
    if (offM > 2 * closeM && !hasStrayed) {
      hasStrayed = true;
      leftAtM -= FORK_M;
    } else if (isClose && (!hasStrayed || closeForM > SETTLED_M)) {
      hasStrayed = false;
      leftAtM = alongM;
    }
    leftAtM = Math.min(Math.max(leftAtM, alongM - LONGEST_FORK_M), alongM);
    return alongM > leftAtM + SCATTER_M;
  };
};
