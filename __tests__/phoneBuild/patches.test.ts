import {execSync} from 'node:child_process';
import {cpSync, readdirSync, readFileSync} from 'node:fs';
import {delimiter, join, resolve} from 'node:path';

import {makeTemporaryFolder} from '@testing/backupService';

const project = JSON.parse(readFileSync('package.json', 'utf8'));
const copy = makeTemporaryFolder();
const installed = (path: string) =>
  readFileSync(join(copy.path, 'node_modules', path), 'utf8');

beforeAll(() => {
  const libraries = readdirSync('patches').map(name =>
    join('node_modules', ...name.split('+').slice(0, -1)),
  );
  for (const name of ['package.json', 'patches', ...libraries]) {
    cpSync(name, join(copy.path, name), {recursive: true});
  }
  const PATH = resolve('node_modules/.bin') + delimiter + process.env.PATH;
  execSync(project.scripts.postinstall, {
    cwd: copy.path,
    env: {...process.env, PATH},
  });
});

afterAll(() => copy.remove());

test('an install leaves the Wear library starting a task, and no service', () => {
  const client = installed(
    'react-native-wear-connectivity/android/src/main/java/com/wearconnectivity/WearConnectivityMessageClient.java',
  );
  expect(client).toContain('new HeadlessJsTaskConfig("WatchLink"');
  expect(client).not.toMatch(/startForegroundService|acquireWakeLock/);
});

test('an install leaves the speech engine outliving the activity', () => {
  const speech = installed(
    'expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt',
  );
  expect(speech).toMatch(/OnDestroy \{\s*_textToSpeech\?\.shutdown/);
  expect(speech).not.toContain('OnActivityDestroys');
  // Otherwise Gradle links the library as it was published.
  expect(project.expo.autolinking.android.buildFromSource).toContain(
    'expo-speech',
  );
});
