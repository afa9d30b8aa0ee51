const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const writeRulesResource = async (config) => {
  const { platformProjectRoot } = config.modRequest;
  const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  await XML.writeXMLAsync({
    path: `${platformProjectRoot}/app/src/main/res/xml/${RESOURCE_NAME}.xml`,
    xml: { 'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions } },
  });
  return config;
};

const referenceRulesResource = (config) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
};

/** From Android 12, allowBackup="false" stops cloud backup but not a device-to-device transfer. */
const withDataExtractionRules = (config) =>
  withPlugins(config, [
    [withDangerousMod, ['android', writeRulesResource]],
    [withAndroidManifest, referenceRulesResource],
  ]);

module.exports = withDataExtractionRules;
