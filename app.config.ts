import type {ExpoConfig} from 'expo/config';

const APP_ID = 'org.offlineterrainmap.app';
const ICON = 'src/assets/icon.png';

const LOCATION_REASON =
  'Shows where you are, records your track and guides you along a plan.';
const PHOTOS_REASON =
  'Attaches photos to points, and shows them along a track in playback.';

const app: ExpoConfig = {
  name: 'Offline Terrain Map',
  slug: 'offline-terrain-map',
  scheme: 'terrainmap',
  version: '1.0.0',
  icon: ICON,
  // The name under the icon, and the reasons in the system's permission prompts.
  locales: {ja: 'src/translations/ja/system.json'},
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      LSApplicationQueriesSchemes: ['navicon'],
      // For guidance's voice on a locked phone.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {foregroundImage: ICON},
    permissions: [
      'RECEIVE_BOOT_COMPLETED',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ],
    blockedPermissions: ['android.permission.ACTIVITY_RECOGNITION'],
  },
  web: {output: 'single', favicon: ICON},
  plugins: [
    '@rnmapbox/maps',
    'expo-asset',
    'expo-build-properties',
    'expo-font',
    './plugins/withFileTypes',
    './plugins/withBackupRules',
    './plugins/withWear.ts',
    [
      'expo-secure-store',
      {configureAndroidBackup: false, faceIDPermission: false},
    ],
    'expo-sqlite',
    ['expo-localization', {supportedLocales: ['en', 'ja']}],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission: LOCATION_REASON,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        // It would add a media service, which nothing here uses.
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_REASON,
        cameraPermission: 'Takes a photo for a point.',
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_REASON,
        savePhotosPermission: false,
        granularPermissions: ['photo'],
      },
    ],
    ['expo-sensors', {motionPermission: 'Turns the panorama with the phone.'}],
  ],
};

export default app;
