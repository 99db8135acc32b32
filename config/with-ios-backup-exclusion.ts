import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

import { STORAGE_DIRECTORIES } from '../src/platform/file-storage';

/** `temporary` is in the cache, which iCloud Backup already skips. */
const DATA_DIRECTORIES = ['SQLite', ...STORAGE_DIRECTORIES.filter((name) => name !== 'temporary')];

const EXCLUSION_SOURCE = `    for directoryName in ${JSON.stringify(DATA_DIRECTORIES)} {
      var directoryUrl = URL.documentsDirectory.appendingPathComponent(directoryName, isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: directoryUrl, withIntermediateDirectories: true)
        try directoryUrl.setResourceValues(resourceValues)
      } catch {
        NSLog("Cannot exclude %@ from backup: %@", directoryName, error.localizedDescription)
      }
    }`;

/** Excludes the data directories from iCloud Backup at every launch, before JavaScript starts. */
export function withIosBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    // `mergeContents` throws if a new template lacks the anchor, so the exclusion cannot vanish.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
}
