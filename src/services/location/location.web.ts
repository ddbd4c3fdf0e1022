import {UserError} from '@/model/errors/UserError';
import {toFixes} from '@/model/recording/toFixes';
import type {ReceiverEvents} from '@/model/trip/types';
import type {LocationService} from '@/services/location/types';

let events: ReceiverEvents | undefined;
let watch: number | undefined;

const permission = () => navigator.permissions.query({name: 'geolocation'});

export const location: LocationService = {
  listen(listener) {
    events = listener;
    window.addEventListener('deviceorientationabsolute', ({alpha}) => {
      if (alpha !== null) listener.onHeading(360 - alpha);
    });
  },

  async readAccess() {
    const status = await permission();
    status.onchange = () => events?.onTrouble();
    return {
      permission: status.state === 'granted' ? 'always' : 'denied',
      isPrecise: true,
      hasGps: true,
    };
  },

  // A browser asks when a position is first wanted. The timeout starts after its answer.
  ask: () =>
    new Promise(resolve => {
      const answered = () => resolve();
      navigator.geolocation.getCurrentPosition(answered, answered, {
        timeout: 1,
      });
    }),

  askToNotify: async () => {},

  openSettings: () =>
    Promise.reject(new UserError('recording.position.browser_settings')),

  async use({kind}) {
    if (watch !== undefined) navigator.geolocation.clearWatch(watch);
    watch =
      kind === 'off'
        ? undefined
        : navigator.geolocation.watchPosition(
            report => events?.onFixes(toFixes([report], 'ellipsoid')),
            () => events?.onTrouble(),
            {enableHighAccuracy: true, maximumAge: 0},
          );
  },
};
