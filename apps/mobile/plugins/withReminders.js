const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/**
 * Adds the status bar icon. The scheduler names it only in JavaScript, so the resource shrinker is told to keep it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withSmallIcon = (config) =>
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

/**
 * Notifee sets its alarms again after a reboot. This has it do the same after the app is updated.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAlarmsAfterUpdate = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const name = 'app.notifee.core.RebootBroadcastReceiver';
    application.receiver = [
      ...(application.receiver ?? []).filter((receiver) => receiver.$['android:name'] !== name),
      {
        $: { 'android:name': name, 'android:exported': 'false' },
        'intent-filter': [
          { action: [{ $: { 'android:name': 'android.intent.action.MY_PACKAGE_REPLACED' } }] },
        ],
      },
    ];
    return mod;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => withAlarmsAfterUpdate(withSmallIcon(config));
