const {mkdirSync, writeFileSync} = require('node:fs');
const {dirname, join} = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const NOTHING = DOMAINS.map(domain => `<exclude domain="${domain}" path="."/>`);
// Only what is included moves, so the keystore's unreadable secrets stay behind too.
const allButMaps = (condition = '') => [
  `<include domain="file" path="."${condition}/>`,
  '<exclude domain="file" path="tiles"/>',
  '<exclude domain="file" path=".mapbox"/>',
];
const element = (name, children) =>
  `<${name}>\n${children.join('\n')}\n</${name}>`;

const ATTRIBUTES = {
  fullBackupContent: '@xml/full_backup_content',
  dataExtractionRules: '@xml/data_extraction_rules',
};
const ANDROID_FILES = {
  // Before Android 9 a rule cannot tell a transfer from the cloud.
  'xml/full_backup_content.xml': element('full-backup-content', NOTHING),
  'xml-v28/full_backup_content.xml': element(
    'full-backup-content',
    allButMaps(' requireFlags="deviceToDeviceTransfer"'),
  ),
  // Android 12 and later.
  'xml/data_extraction_rules.xml': element('data-extraction-rules', [
    element('cloud-backup', NOTHING),
    element('device-transfer', allButMaps()),
  ]),
};

// The flag covers all that is in the folder. expo-file-system cannot set it.
const SWIFT = `
    if var tiles = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first?.appendingPathComponent("tiles", isDirectory: true) {
      try? FileManager.default.createDirectory(at: tiles, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? tiles.setResourceValues(values)
    }
`;
const LAUNCH = /didFinishLaunchingWithOptions[^{]*-> Bool \{/;

const withIosFlag = config =>
  withAppDelegate(config, mod => {
    const {contents} = mod.modResults;
    if (!LAUNCH.test(contents)) {
      throw new Error('AppDelegate has no launch method to add to');
    }
    if (!contents.includes(SWIFT)) {
      mod.modResults.contents = contents.replace(LAUNCH, head => head + SWIFT);
    }
    return mod;
  });

const withAndroidAttributes = config =>
  withAndroidManifest(config, mod => {
    const {$} = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    for (const [attribute, resource] of Object.entries(ATTRIBUTES)) {
      $[`android:${attribute}`] = resource;
    }
    return mod;
  });

const withAndroidRules = config =>
  withDangerousMod(config, [
    'android',
    mod => {
      const root = mod.modRequest.platformProjectRoot;
      for (const [name, xml] of Object.entries(ANDROID_FILES)) {
        const path = join(root, 'app/src/main/res', name);
        mkdirSync(dirname(path), {recursive: true});
        writeFileSync(path, xml);
      }
      return mod;
    },
  ]);

/** Only maps stay behind on a move to a new phone, and nothing goes to Google's cloud. */
module.exports = config =>
  withIosFlag(withAndroidAttributes(withAndroidRules(config)));
