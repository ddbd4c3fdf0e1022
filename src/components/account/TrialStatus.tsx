// SEAM(account)
/** For onboarding: the trial, and what is backed up. */
export const TrialStatus = () => null;
