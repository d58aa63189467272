const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Adds the status bar icon. The scheduler names it only in JavaScript, so the resource shrinker is told to keep it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const resources = path.join(platformProjectRoot, 'app/src/main/res');
      await fs.cp(
        path.join(projectRoot, 'assets/notification-icon.png'),
        path.join(resources, 'drawable-xxxhdpi/ic_notification.png'),
      );
      await fs.mkdir(path.join(resources, 'raw'), { recursive: true });
      await fs.writeFile(
        path.join(resources, 'raw/steadwell_keep.xml'),
        '<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />\n',
      );
      return mod;
    },
  ]);
