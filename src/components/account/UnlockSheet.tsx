// SEAM(account)
/** Mounted once at the root. */
export const UnlockSheet = () => null;
