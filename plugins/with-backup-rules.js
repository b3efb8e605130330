const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidFile = require('./with-android-file');

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12: no cloud backup, but phone-to-phone transfer. `allowBackup` covers older ones. */
module.exports = function withBackupRules(config) {
  const configWithRules = withAndroidFile(config, {
    relativePath: 'app/src/main/res/xml/data_extraction_rules.xml',
    content: DATA_EXTRACTION_RULES,
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
