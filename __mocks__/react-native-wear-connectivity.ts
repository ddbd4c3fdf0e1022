import {BUILD} from '@testing/androidSystem';

type Listener = (message: Record<string, unknown>) => void;

/** The Data Layer's limit on one message. */
const MAX_BYTES = 100_000;

const listeners = new Set<Listener>();

/** The other device. Messages travel as JSON, with the library's `event` added. */
export const otherDevice = {
  onMessage: (_: any) => {},
  send: (message: object) => {
    const json = JSON.stringify({...message, event: 'message'});
    for (const listener of listeners) listener(JSON.parse(json));
  },
};

/** As when the phone app is swiped away. */
export const destroyActivity = () => {
  if (BUILD.dropsWatchWithActivity) listeners.clear();
};

export const sendMessage = (
  message: object,
  onSent: (reply: string) => void,
  onError: (error: string) => void,
) => {
  const json = JSON.stringify({...message, event: 'message'});
  if (Buffer.byteLength(json) > MAX_BYTES) {
    return onError('message sending failed');
  }
  otherDevice.onMessage(JSON.parse(json));
  onSent('message sent to client');
};

export const watchEvents = {
  on: (event: string, listener: Listener) => {
    if (event !== 'message') throw new Error(`Unknown watch event "${event}"`);
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
