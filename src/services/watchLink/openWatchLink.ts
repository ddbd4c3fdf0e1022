import {AppRegistry} from 'react-native';
import {sendMessage, watchEvents} from 'react-native-wear-connectivity';

import {createJoiner, partsOf} from '@/model/watch/parts';
import type {WatchLink} from '@/model/watch/types';

const ignore = () => {};

let lastId = 0;

// The patched library starts this task for each message and ends it after 10 s.
// Without one, Android runs no timer while the phone is in a pocket.
AppRegistry.registerHeadlessTask('WatchLink', () => () => new Promise(ignore));

/** Wear OS's Data Layer, on the phone and on the watch. */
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
