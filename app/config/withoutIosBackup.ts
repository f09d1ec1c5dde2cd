import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUSION_SOURCE = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

function addBackupExclusion(source: string): string {
  return CodeGenerator.mergeContents({
    src: source,
    newSrc: EXCLUSION_SOURCE,
    tag: 'lanyard-backup-exclusion',
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
    offset: 0,
    comment: '//',
  }).contents;
}

/**
 * Keeps downloads and queued uploads out of iCloud and computer backups. expo-file-system has no
 * API for this, and iOS may empty the cache directory while a worker is offline.
 */
export const withoutIosBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });
