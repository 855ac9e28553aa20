const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

// One `include` leaves out everything else.
const SETTINGS_ONLY = { include: { $: { domain: 'sharedpref', path: 'dawnline_settings.xml' } } };

const RULES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: { 'full-backup-content': SETTINGS_ONLY },
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: {
      'data-extraction-rules': { 'cloud-backup': SETTINGS_ONLY, 'device-transfer': SETTINGS_ONLY },
    },
  },
];

/**
 * Keeps health data out of Android's backup and device transfer.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  const pointed = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const { attribute, name } of RULES) application.$[attribute] = `@xml/${name}`;
    return mod;
  });
  return withDangerousMod(pointed, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const { name, xml } of RULES)
        await XML.writeXMLAsync({ path: path.join(folder, `${name}.xml`), xml });
      return mod;
    },
  ]);
};
