import {Linking, PermissionsAndroid, Platform} from 'react-native';

import * as Location from 'expo-location';
import {defineTask} from 'expo-task-manager';

import {toFixes} from '@/model/recording/toFixes';
import type {ReceiverEvents} from '@/model/trip/types';
import type {LocationService} from '@/services/location/types';
import {colors} from '@/theme/colors';
import {i18n} from '@/translations/i18n';

const TASK = 'trip-location';
const EACH_SECOND = {timeInterval: 1000, distanceInterval: 0};
const FIRST_API_THAT_ASKS_TO_NOTIFY = 33;

let events: ReceiverEvents | undefined;
const watches: Location.LocationSubscription[] = [];

// At the top level, since the system drops a task that it finds undefined.
defineTask<{locations: Location.LocationObject[]}>(
  TASK,
  async ({data, error}) =>
    error
      ? events?.onTrouble()
      : events?.onFixes(toFixes(data.locations, 'ellipsoid')),
);

const watchPosition = () =>
  Location.watchPositionAsync(
    {
      ...EACH_SECOND,
      accuracy: Location.Accuracy.Highest,
      // That dialog asks for network location, and refusing it stops GPS too.
      mayShowUserSettingsDialog: false,
    },
    report =>
      events?.onFixes(
        toFixes([report], Platform.OS === 'ios' ? 'seaLevel' : 'ellipsoid'),
      ),
    () => events?.onTrouble(),
  );

const startTask = (title: string) =>
  Location.startLocationUpdatesAsync(TASK, {
    ...EACH_SECOND,
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.Fitness,
    // iOS otherwise stops at the first long rest, and never starts again.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: title,
      notificationBody: i18n.t('recording.notification.body'),
      notificationColor: colors.primary,
      killServiceOnDestroy: false,
    },
  });

export const location: LocationService = {
  listen: listener => void (events = listener),

  async readAccess() {
    const [inUse, always, providers] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.getProviderStatusAsync(),
    ]);
    const isOn = providers.locationServicesEnabled;
    const granted = always.granted ? 'always' : 'whileInUse';
    return {
      permission: isOn && inUse.granted ? granted : 'denied',
      isPrecise:
        inUse.ios?.accuracy !== 'reduced' &&
        inUse.android?.accuracy !== 'coarse',
      hasGps: !isOn || providers.gpsAvailable !== false,
    };
  },

  async ask(level) {
    const held = await Location.getForegroundPermissionsAsync();
    // Even a request with no dialog can send an Android app to the background
    // for a moment, where it may not start its service.
    const {granted} =
      held.granted && held.android?.accuracy !== 'coarse'
        ? held
        : await Location.requestForegroundPermissionsAsync();
    if (granted && level === 'always') {
      await Location.requestBackgroundPermissionsAsync();
    }
  },

  async askToNotify() {
    if (
      Platform.OS === 'android' &&
      Platform.Version >= FIRST_API_THAT_ASKS_TO_NOTIFY
    ) {
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    }
  },

  // Android's page for the app has no switch for location itself.
  openSettings: async () =>
    Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  async use(use) {
    for (const watch of watches.splice(0)) watch.remove();
    const isTaskRunning = await Location.hasStartedLocationUpdatesAsync(TASK);
    if (use.kind !== 'trip') {
      if (isTaskRunning) await Location.stopLocationUpdatesAsync(TASK);
    } else if (use.isForeground || !isTaskRunning) {
      // Android refuses this from the background, and after a restart of the
      // phone runs the task without its service until it is started again.
      await startTask(i18n.t(`recording.notification.${use.doing}`));
    }
    if (use.kind === 'map') watches.push(await watchPosition());
    if (use.kind === 'map' || (use.kind === 'trip' && use.isForeground)) {
      watches.push(
        await Location.watchHeadingAsync(({magHeading}) =>
          events?.onHeading(magHeading),
        ),
      );
    }
  },
};
