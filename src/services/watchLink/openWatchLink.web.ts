import type {WatchLink} from '@/model/watch/types';

/** Reaches the app's other windows in this browser. */
export const openWatchLink = <Sent, Received>(): WatchLink<Sent, Received> => {
  const channel = new BroadcastChannel('watch');
  return {
    send: message => channel.postMessage(message),
    listen: listener => {
      const hear = ({data}: MessageEvent<Received>) => listener(data);
      channel.addEventListener('message', hear);
      return () => channel.removeEventListener('message', hear);
    },
  };
};
