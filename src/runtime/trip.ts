import {getInitialURL} from 'expo-linking';

import {format} from 'date-fns/format';

import {mapPlacesAlong} from '@/model/trip/mapPlacesAlong';
import {needsFixes} from '@/model/trip/state';
import {createTrip} from '@/model/trip/trip';
import {heldPoints} from '@/persistence/heldPoints';
import {loadState, saveState} from '@/persistence/savedState';
import {announcer} from '@/runtime/announcer';
import {elevation} from '@/runtime/elevation';
import {faultLog} from '@/runtime/faultLog';
import {linkedCamera} from '@/runtime/firstView';
import {showError, showNotice} from '@/runtime/notices';
import {records} from '@/runtime/records';
import {router} from '@/runtime/router';
import {tileSource} from '@/runtime/tiles';
import {newId} from '@/services/ids/newId';
import {location} from '@/services/location/location';
import {clock} from '@/services/timer/clock';
import {store, watchState} from '@/store';
import {changeMap} from '@/store/mapSlice';
import {showTrip} from '@/store/tripSlices';
import {describeError} from '@/translations/describeError';
import {i18n} from '@/translations/i18n';

const NOTICES = {
  targetGone: 'guidance.target_gone',
  simulationSaved: 'recording.simulation.saved',
} as const;

export const trip = createTrip({
  clock,
  receiver: location,
  records,
  elevation,
  mapPlacesAlong: async points =>
    (await mapPlacesAlong(tileSource, points)).map(place => ({
      ...place,
      name: place.names[i18n.language === 'ja' ? 'ja' : 'en'],
    })),
  // Wrapped, so that start-up does not load the router.
  router: {findLeg: (from, to) => router.findLeg(from, to)},
  heldPoints,
  savedNavigation: {
    load: () => loadState('navigation', {}),
    save: navigation => saveState('navigation', navigation),
  },
  newId,
  offTrackThresholdM: () => store.getState().settings.offTrackThresholdM,
  words: {
    trackName: (startedAt, isSimulated) =>
      i18n.t(
        isSimulated
          ? 'recording.simulation.track_name'
          : 'recording.track_name',
        {when: format(startedAt, 'yyyy-MM-dd HH:mm')},
      ),
    wayBackName: () => i18n.t('safety.back.title'),
    describeError,
  },
  announcer,
  log: faultLog,
  onNotice: notice => showNotice(i18n.t(NOTICES[notice])),
  onError: showError,
});

/** A walker who reopens the app is no longer where the map was left. */
const followResumedTrip = async () => {
  if (needsFixes(trip.state()) && !linkedCamera(await getInitialURL())) {
    store.dispatch(changeMap({isFollowing: true}));
  }
};

/** Called once at start-up, with or without a screen. */
export const startTrip = () => {
  trip.subscribe(() => store.dispatch(showTrip(trip.state())));
  trip.setForeground(store.getState().status.isForeground);
  watchState(state => state.status.isForeground, trip.setForeground);
  watchState(
    state => state.status.isOnline,
    isOnline => isOnline && trip.goOnline(),
  );
  trip.open().then(followResumedTrip).catch(showError);
};

/** Without it Android hides the notification that shows a trip is under way. */
export const askToNotify = () => location.askToNotify();

export const openLocationSettings = () =>
  location.openSettings().catch(showError);
