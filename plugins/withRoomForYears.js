const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/**
 * AsyncStorage stops at 6 MB on Android, and nights are never pruned.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((item) => item.key !== KEY);
    return { ...mod, modResults: [...others, { type: 'property', key: KEY, value: '256' }] };
  });
