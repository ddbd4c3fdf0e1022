import type {Connection} from '@/services/network/types';

/** Only Chromium has it, and it gives the type only on phones. */
type NetworkInformation = EventTarget & {type?: string; saveData?: boolean};

// NetInfo listens only to `navigator.connection` in Chromium, which does not
// always report a return of the network.
export const watchConnection = (listener: (connection: Connection) => void) => {
  const {connection} = navigator as {connection?: NetworkInformation};
  const report = () =>
    listener({
      isOnline: navigator.onLine,
      isMetered: connection?.type === 'cellular' || !!connection?.saveData,
    });
  addEventListener('online', report);
  addEventListener('offline', report);
  connection?.addEventListener('change', report);
  report();
};
