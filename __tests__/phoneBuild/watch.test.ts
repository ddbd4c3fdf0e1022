import {readFileSync} from 'node:fs';

import {runExpo} from '@scripts/lib/expo';
import {prebuild} from '@testing/phoneBuild';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

// Gradle runs this command on the entry that the plugin names. As bytecode, it
// reuses the modules of the phone's export.
test("the watch's Android bundle exports, with no map, drawing or database", () => {
  const bundle = '.cache/export/watch/index.android.bundle';
  runExpo(
    [
      'export:embed',
      ...['--platform', 'android', '--dev', 'false', '--bytecode'],
      ...['--entry-file', 'watch/index.ts', '--bundle-output', bundle],
    ],
    {NODE_ENV: 'production'},
  );
  const text = readFileSync(bundle, 'latin1');
  const modules = ['WearConnectivity', 'RNMBX', 'RNSkia', 'ExpoSQLite', 'MMKV'];
  expect(modules.filter(name => text.includes(name))).toEqual([
    'WearConnectivity',
  ]);
});

test('prebuild writes the watch app with its complication', () => {
  const read = prebuild({APP_TARGET: 'watch'});
  const manifest = read(MANIFEST);
  const service = (name: string) =>
    new RegExp(`<service [^>]*\\.watch\\.${name}".*?</service>`, 's').exec(
      manifest,
    )?.[0];
  expect(service('RecordingComplication')).toMatch(
    /BIND_COMPLICATION_PROVIDER.*ACTION_COMPLICATION_UPDATE_REQUEST.*SHORT_TEXT/s,
  );
  expect(service('FaceListener')).toContain('MESSAGE_RECEIVED');
  expect(manifest).toContain('android.hardware.type.watch');
  expect(read('android/app/build.gradle')).toContain('watch/index.ts');
  expect(
    read(
      'android/app/src/main/java/org/offlineterrainmap/watch/RecordingComplication.kt',
    ),
  ).toMatch(
    /^package org\.offlineterrainmap\.watch.*class FaceListener.*class RecordingComplication/s,
  );
});

test('prebuild gives the phone nothing of the watch', () => {
  const read = prebuild();
  expect(read(MANIFEST)).not.toMatch(/type\.watch|Complication/);
  expect(read('android/app/build.gradle')).not.toContain('watch/index.ts');
});
