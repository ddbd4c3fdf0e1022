import NetInfo from '@react-native-community/netinfo';

import type {Connection} from '@/services/network/types';

export const watchConnection = (listener: (connection: Connection) => void) => {
  // By default the library keeps asking one of Google's hosts.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected, details}) =>
    listener({
      isOnline: isConnected === true,
      isMetered: details?.isConnectionExpensive === true,
    }),
  );
};
