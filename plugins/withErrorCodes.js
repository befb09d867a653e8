const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const RULE = '-keepnames class * extends expo.modules.kotlin.exception.CodedException';

// Expo makes an error's code from its class name. Minifying would rename the class, and a
// cancelled picker would then be taken for a failure.
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = path.join(mod.modRequest.platformProjectRoot, 'app/proguard-rules.pro');
      const rules = await readFile(file, 'utf8');
      if (!rules.includes(RULE)) await writeFile(file, `${rules}\n${RULE}\n`);
      return mod;
    },
  ]);
