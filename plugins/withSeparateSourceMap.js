const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const SETTING = 'export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"';

/**
 * Unless it writes a source map, Hermes leaves over 1 MB of debug tables in the iOS bundle.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const file = path.join(mod.modRequest.platformProjectRoot, '.xcode.env');
      if (!(await fs.readFile(file, 'utf8')).includes(SETTING))
        await fs.appendFile(file, `\n${SETTING}\n`);
      return mod;
    },
  ]);
