import NetInfo from '@react-native-community/netinfo';

export const watchConnection = (listener: (isOnline: boolean) => void) => {
  // By default the library keeps asking one of Google's hosts.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => listener(isConnected === true));
};
