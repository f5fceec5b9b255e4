// Excludes the media directory from iCloud backups. expo-file-system cannot set that attribute.
const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** "media" is ROOT_NAME in src/services/media/platform/fileStore.ts. */
const SWIFT_SOURCE = `    var mediaUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("media", isDirectory: true)
    var mediaValues = URLResourceValues()
    mediaValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: mediaUrl, withIntermediateDirectories: true)
    try? mediaUrl.setResourceValues(mediaValues)`;

module.exports = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'media-backup-exclusion',
      src: delegateConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });
