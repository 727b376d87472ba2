const { cp } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

// 96 pixels are the 24 dp of a status bar icon at this density. Android scales it down for the others.
const DRAWABLE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Adds `iconPath`, a 96-pixel white-on-transparent PNG, as the small icon of Android notifications. */
module.exports = function withNotificationIcon(config, { iconPath }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(path.join(projectRoot, iconPath), path.join(platformProjectRoot, DRAWABLE_PATH));
      return modConfig;
    },
  ]);
};
