type State = {
  isConnected: boolean;
  details: {isConnectionExpensive: boolean} | null;
};

const listeners = new Set<(state: State) => void>();
let isConnected = true;
let isConnectionExpensive = false;

// With no connection there are no details.
const state = () => ({
  isConnected,
  details: isConnected ? {isConnectionExpensive} : null,
});

export const setConnected = (now: boolean) => {
  isConnected = now;
  listeners.forEach(listener => listener(state()));
};

export const setMetered = (now: boolean) => {
  isConnectionExpensive = now;
  listeners.forEach(listener => listener(state()));
};

export default {
  // The library drops its listeners when it is configured.
  configure: () => listeners.clear(),
  addEventListener: (listener: (state: State) => void) => {
    listeners.add(listener);
    void Promise.resolve().then(() => listener(state()));
    return () => listeners.delete(listener);
  },
};
