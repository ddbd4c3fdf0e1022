// SEAM(heights)
/** Adds the sample's track and points to the user's data, unless they are there. */
export const installSample = async (): Promise<void> => {};
