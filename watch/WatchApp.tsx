// SEAM(account)
export const WatchApp = () => null;
