import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** expo-sqlite keeps the database, its write-ahead log and its index in Documents/SQLite. */
const SWIFT_SOURCE = `    do {
      var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude Documents/SQLite from backups: %@", error.localizedDescription)
    }`;

/** Excludes the database from iCloud and computer backups at every launch, before React Native starts. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: 'squall-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withIosBackupExclusion;
