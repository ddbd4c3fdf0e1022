import {sendMessage, watchEvents} from 'react-native-wear-connectivity';

import {createJoiner, partsOf} from '@/model/watch/parts';
import type {WatchLink} from '@/model/watch/types';

const ignore = () => {};

let lastId = 0;

/**
 * Wear OS's Data Layer, on the phone and on the watch. Send only to a device
 * that has been heard from: on a phone with no Wear app the library calls its
 * error callback twice, which React Native treats as fatal.
 */
export const openWatchLink = <Sent, Received>(): WatchLink<Sent, Received> => ({
  send: message => {
    for (const part of partsOf(message, ++lastId)) {
      sendMessage(part, ignore, ignore);
    }
  },
  listen: listener => {
    const stop = watchEvents.on('message', createJoiner(listener));
    return () => stop();
  },
});
