import {cp} from 'node:fs/promises';
import {join} from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const {Manifest} = AndroidConfig;

const KOTLIN_PACKAGE = 'org.offlineterrainmap.watch';
const KOTLIN_FILE = 'RecordingComplication.kt';
const WEARABLE = 'android.support.wearable.complications';

const WATCH_GRADLE = `
react { entryFile = file("../../watch/index.ts") }
android { defaultConfig { minSdkVersion 26 } }
dependencies {
    implementation "androidx.wear.watchface:watchface-complications-data-source:1.2.1"
    implementation "com.google.android.gms:play-services-wearable:18.1.0"
}
`;

const named = (name: string, attributes: Record<string, string> = {}) => ({
  $: {'android:name': name, ...attributes},
});

type Service = ReturnType<typeof named> & Record<string, unknown>;

/** Prebuild may run over its own earlier output. */
const replacing = <Entry extends {$: {'android:name'?: string}}>(
  entries: Entry[] = [],
  added: Entry[],
) => [
  ...entries.filter(
    ({$}) =>
      !added.some(entry => entry.$['android:name'] === $['android:name']),
  ),
  ...added,
];

const withServices: ConfigPlugin<Service[]> = (config, services) =>
  withAndroidManifest(config, mod => {
    const application = Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = replacing(application.service, services);
    return mod;
  });

const withWatchApp: ConfigPlugin = config =>
  withAppBuildGradle(
    withAndroidManifest(config, mod => {
      const {manifest} = mod.modResults;
      manifest['uses-feature'] = replacing(manifest['uses-feature'], [
        {
          $: {
            'android:name': 'android.hardware.type.watch',
            'android:required': 'true',
          },
        },
      ]);
      Manifest.addMetaDataItemToMainApplication(
        Manifest.getMainApplicationOrThrow(mod.modResults),
        'com.google.android.wearable.standalone',
        'false',
      );
      return mod;
    }),
    mod => {
      if (!mod.modResults.contents.includes(WATCH_GRADLE)) {
        mod.modResults.contents += WATCH_GRADLE;
      }
      return mod;
    },
  );

const withComplication: ConfigPlugin = config =>
  withServices(
    withDangerousMod(config, [
      'android',
      async mod => {
        const {projectRoot, platformProjectRoot} = mod.modRequest;
        const folders = ['app/src/main/java', ...KOTLIN_PACKAGE.split('.')];
        await cp(
          join(projectRoot, 'plugins/wear', KOTLIN_FILE),
          join(platformProjectRoot, ...folders, KOTLIN_FILE),
        );
        return mod;
      },
    ]),
    [
      {
        ...named(`${KOTLIN_PACKAGE}.RecordingComplication`, {
          'android:exported': 'true',
          'android:label': '@string/app_name',
          'android:icon': '@mipmap/ic_launcher',
          'android:permission':
            'com.google.android.wearable.permission.BIND_COMPLICATION_PROVIDER',
        }),
        'intent-filter': [
          {action: [named(`${WEARABLE}.ACTION_COMPLICATION_UPDATE_REQUEST`)]},
        ],
        'meta-data': [
          named(`${WEARABLE}.SUPPORTED_TYPES`, {'android:value': 'SHORT_TEXT'}),
          named(`${WEARABLE}.UPDATE_PERIOD_SECONDS`, {'android:value': '0'}),
        ],
      },
      {
        ...named(`${KOTLIN_PACKAGE}.FaceListener`, {
          'android:exported': 'true',
        }),
        'intent-filter': [
          {
            action: [named('com.google.android.gms.wearable.MESSAGE_RECEIVED')],
            data: [{$: {'android:scheme': 'wear', 'android:host': '*'}}],
          },
        ],
      },
    ],
  );

/** With APP_TARGET=watch, the Android project is the watch app. */
const withWear: ConfigPlugin = config =>
  process.env.APP_TARGET === 'watch'
    ? withComplication(withWatchApp(config))
    : config;

export default withWear;
