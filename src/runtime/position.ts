// SEAM(trip)
/** Called once at start-up, with or without a screen; resumes an open recording or navigation. */
export const startPosition = (): void => {};
export const askForLocation = async (
  _level: 'whileInUse' | 'always',
): Promise<boolean> => false;
