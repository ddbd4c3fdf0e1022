import {execSync} from 'node:child_process';
import {cpSync, existsSync, readdirSync, readFileSync} from 'node:fs';
import {delimiter, join, resolve} from 'node:path';

import {makeTemporaryFolder} from '@testing/backupService';

const project = JSON.parse(readFileSync('package.json', 'utf8'));
const copy = makeTemporaryFolder();
const installed = (path: string) =>
  readFileSync(join(copy.path, 'node_modules', path), 'utf8');

const libraryOf = (patch: string) => patch.split('+').slice(0, -1).join('/');

beforeAll(() => {
  const libraries = readdirSync('patches').map(name =>
    join('node_modules', libraryOf(name)),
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
  expect(client).not.toMatch(/onHostDestroy\(\) \{[^}]*removeListener/);
});

test('an install leaves the speech engine outliving the activity', () => {
  const speech = installed(
    'expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt',
  );
  expect(speech).toMatch(/OnDestroy \{\s*_textToSpeech\?\.shutdown/);
  expect(speech).not.toContain('OnActivityDestroys');
});

test('an install leaves fixes going straight to the task, and JavaScript alive between them', () => {
  const consumer = installed(
    'expo-location/android/src/main/java/expo/modules/location/taskConsumers/LocationTaskConsumer.kt',
  );
  expect(consumer).toContain('mWakeLock.acquire(WAKE_LOCK_MS)');
  expect(consumer).not.toMatch(/scheduleJob|> sLastTimestamp/);
  expect(
    installed(
      'expo-task-manager/android/src/main/java/expo/modules/taskManager/TaskService.java',
    ),
  ).toMatch(
    /getTaskConsumers\(appScopeKey\)\.isEmpty\(\)\) \{\s*invalidateAppRecord/,
  );
});

/** Gradle links such a module as it was published, unless told otherwise. */
const isPrebuilt = (library: string) => {
  const config = join('node_modules', library, 'expo-module.config.json');
  return (
    existsSync(config) &&
    !!JSON.parse(readFileSync(config, 'utf8')).android?.publication
  );
};

/** A module built from source finds only those projects that are built too. */
const withItsProjects = (library: string): string[] => {
  const gradle = readFileSync(
    join('node_modules', library, 'android/build.gradle'),
    'utf8',
  );
  const projects = [...gradle.matchAll(/project\(['"]:([\w-]+)['"]\)/g)]
    .map(([, name]) => name)
    .filter(isPrebuilt);
  return [library, ...projects.flatMap(withItsProjects)];
};

test('each Android module that is patched is built from source', () => {
  const needed = readdirSync('patches')
    .filter(name =>
      readFileSync(join('patches', name), 'utf8').includes('/android/'),
    )
    .map(libraryOf)
    .filter(isPrebuilt)
    .flatMap(withItsProjects);
  expect(needed).toContain('expo-location');
  expect(project.expo.autolinking.android.buildFromSource).toEqual(
    expect.arrayContaining(needed),
  );
});
