const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const NETWORK = ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'];

/**
 * The main manifest blocks the internet. Only debug builds get it back, to reach Metro.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const variant of ['debug', 'debugOptimized']) {
        const file = path.join(
          mod.modRequest.platformProjectRoot,
          'app/src',
          variant,
          'AndroidManifest.xml',
        );
        const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
        const others = (manifest['uses-permission'] ?? []).filter(
          ({ $ }) => !NETWORK.includes($['android:name']),
        );
        const restored = NETWORK.map((name) => ({
          $: { 'android:name': name, 'tools:node': 'replace' },
        }));
        manifest['uses-permission'] = [...others, ...restored];
        await AndroidConfig.Manifest.writeAndroidManifestAsync(file, { manifest });
      }
      return mod;
    },
  ]);
