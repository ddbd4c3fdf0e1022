const {mkdirSync, writeFileSync} = require('node:fs');
const {join} = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

// Android backs up only what is included. This also does what expo-secure-store's
// own rules would, since an app has only one set.
const RULES = `
    <include domain="sharedpref" path="."/>
    <exclude domain="sharedpref" path="SecureStore.xml"/>
`;
const ANDROID_FILES = {
  fullBackupContent: `<full-backup-content>${RULES}</full-backup-content>`,
  dataExtractionRules: `<data-extraction-rules>
  <cloud-backup>${RULES}  </cloud-backup>
  <device-transfer>${RULES}  </device-transfer>
</data-extraction-rules>`,
};
const resourceName = attribute =>
  attribute.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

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
    for (const attribute of Object.keys(ANDROID_FILES)) {
      $[`android:${attribute}`] = `@xml/${resourceName(attribute)}`;
    }
    return mod;
  });

const withAndroidRules = config =>
  withDangerousMod(config, [
    'android',
    mod => {
      const root = mod.modRequest.platformProjectRoot;
      const folder = join(root, 'app/src/main/res/xml');
      mkdirSync(folder, {recursive: true});
      for (const [attribute, xml] of Object.entries(ANDROID_FILES)) {
        writeFileSync(join(folder, `${resourceName(attribute)}.xml`), xml);
      }
      return mod;
    },
  ]);

/** Keeps the tiles and their index out of iCloud and Google backups. */
module.exports = config =>
  withIosFlag(withAndroidAttributes(withAndroidRules(config)));
