import {ja} from '@/translations/ja';
import {exportBundle, prebuild} from '@testing/phoneBuild';

test.each(['android', 'ios'])('%s exports as Hermes bytecode', platform => {
  const {isHermes, text} = exportBundle(platform);
  expect(isHermes).toBe(true);
  expect(text.includes('RNMBXMapView')).toBe(true);
  expect(text.includes('maplibregl-')).toBe(false);
});

describe('prebuild', () => {
  let read: ReturnType<typeof prebuild>;
  beforeAll(() => void (read = prebuild()));

  test('lets Android record in the background, with no microphone', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    const asked = [
      ...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)"[^>]*>/g),
    ]
      .filter(([entry]) => !entry.includes('tools:node="remove"'))
      .map(([, name]) => name);
    expect(asked).toEqual(
      expect.arrayContaining([
        'ACCESS_FINE_LOCATION',
        'ACCESS_BACKGROUND_LOCATION',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'RECEIVE_BOOT_COMPLETED',
        'READ_MEDIA_IMAGES',
        'VIBRATE',
        'WAKE_LOCK',
      ]),
    );
    expect(asked).not.toContain('RECORD_AUDIO');
    expect(manifest).toContain('android:scheme="terrainmap"');
  });

  test.each(['gpx', 'kml', 'kmz', 'geojson', 'gdb', 'mbtiles'])(
    'offers to open a .%s file',
    extension => {
      expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
        `android:pathPattern=".*\\\\.${extension}"`,
      );
      expect(read('ios/OfflineTerrainMap/Info.plist')).toMatch(
        new RegExp(
          `filename-extension</key>\\s*<array>\\s*<string>${extension}<`,
        ),
      );
    },
  );

  test("keeps tiles out of the phone's own backup", () => {
    expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
      '@xml/data_extraction_rules',
    );
    expect(read('ios/OfflineTerrainMap/AppDelegate.swift')).toContain(
      'isExcludedFromBackup',
    );
  });

  test('lets iOS locate and speak while locked, with no microphone', () => {
    const plist = read('ios/OfflineTerrainMap/Info.plist');
    const [modes] = /UIBackgroundModes<\/key>.*?<\/array>/s.exec(plist)!;
    expect(modes).toContain('<string>location</string>');
    expect(modes).toContain('<string>audio</string>');
    for (const use of [
      'LocationWhenInUse',
      'LocationAlwaysAndWhenInUse',
      'PhotoLibrary',
      'Camera',
      'Motion',
    ]) {
      expect(plist).toContain(`NS${use}UsageDescription`);
    }
    expect(plist).not.toContain('NSMicrophoneUsageDescription');
  });

  test('names the app and asks for each permission in Japanese too', () => {
    const folder = 'ios/OfflineTerrainMap';
    const reasonsIn = (path: string) =>
      read(`${folder}/${path}`)
        .match(/NS\w+UsageDescription/g)!
        // Only the development client looks for a server on the local network.
        .filter(key => key !== 'NSLocalNetworkUsageDescription')
        .sort();
    expect(reasonsIn('Supporting/ja.lproj/InfoPlist.strings')).toEqual(
      reasonsIn('Info.plist'),
    );
    expect(read('android/app/src/main/res/values-b+ja/strings.xml')).toContain(
      ja.common.app_name,
    );
  });
});
