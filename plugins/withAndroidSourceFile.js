const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Writes `contents` to `relativePath` under android/app/src. Expo has no mod for a new file. */
module.exports = function withAndroidSourceFile(config, { relativePath, contents }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const filePath = join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
      await mkdir(dirname(filePath), { recursive: true });
      await writeFile(filePath, contents);
      return modConfig;
    },
  ]);
};
