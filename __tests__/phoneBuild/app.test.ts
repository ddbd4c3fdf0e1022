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
    expect(asked).not.toContain('FOREGROUND_SERVICE_MEDIA_PLAYBACK');
    expect(manifest).not.toContain('mediaPlayback');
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

  test("moves all but the maps to a new Android phone, and nothing to Google's cloud", () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="true"');
    expect(manifest).toContain('"@xml/data_extraction_rules"');
    expect(manifest).toContain('"@xml/full_backup_content"');

    const rules = (name: string) =>
      read(`android/app/src/main/res/${name}.xml`);
    const [cloud, transfer] = rules('xml/data_extraction_rules').split(
      '<device-transfer>',
    );
    const android9 = rules('xml-v28/full_backup_content');
    // With no include, all that is not excluded goes.
    const goes = (xml: string, file: string) => {
      const covers = (rule: string) =>
        [
          ...xml.matchAll(
            new RegExp(`<${rule} domain="file" path="(.*?)"`, 'g'),
          ),
        ].some(([, path]) => path === '.' || file.startsWith(`${path}/`));
      return (
        !covers('exclude') && (covers('include') || !xml.includes('<include'))
      );
    };
    const files = [
      'SQLite/records.db',
      'photos/a.jpeg',
      'mmkv/default',
      'tiles/tiles.db',
    ];
    const moved = (xml: string) => files.filter(file => goes(xml, file));
    expect([transfer, android9].map(moved)).toEqual([
      files.slice(0, 3),
      files.slice(0, 3),
    ]);
    expect([cloud, rules('xml/full_backup_content')].map(moved)).toEqual([
      [],
      [],
    ]);
    expect(android9).not.toMatch(/<include(?![^>]*"deviceToDeviceTransfer")/);
  });

  test('keeps tiles out of iCloud', () => {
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
