import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** The first statement of `didFinishLaunchingWithOptions`. Prebuild fails if the template no longer contains it. */
const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

const EXCLUSION_SWIFT_SOURCE = `    do {
      var documentsURL = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Excluding Documents from backup failed: %@", error.localizedDescription)
    }`;

/**
 * Excludes Documents, which holds the database and the drawings, from iCloud and computer backups.
 * The attribute is set at every launch, because some file operations reset it.
 */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SWIFT_SOURCE,
      tag: 'tinge-backup-exclusion',
      anchor: LAUNCH_ANCHOR,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
