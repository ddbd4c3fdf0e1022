// NetInfo listens only to `navigator.connection` in Chromium, which does not
// always report a return of the network.
export const watchConnection = (listener: (isOnline: boolean) => void) => {
  const report = () => listener(navigator.onLine);
  addEventListener('online', report);
  addEventListener('offline', report);
  report();
};
