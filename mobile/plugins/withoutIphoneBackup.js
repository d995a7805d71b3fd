const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)`;

/** expo-sqlite keeps its database in Documents, which an iPhone backs up, and Expo has no setting against that. */
module.exports = function withoutIphoneBackup(config) {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-iphone-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
};
