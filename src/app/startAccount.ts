// SEAM(account)
/** Chooses billing and the backup server, and starts the trial clock, backup and the watch link. */
export const startAccount = (): void => {};
