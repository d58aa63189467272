const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withMainApplication } = require('expo/config-plugins');

const RECEIVER = {
  $: { 'android:name': '.UpdateReceiver', 'android:exported': /** @type {const} */ ('false') },
  'intent-filter': [{ action: [{ $: { 'android:name': 'android.intent.action.MY_PACKAGE_REPLACED' } }] }],
};

const SOURCE = `
import android.content.Context
import android.content.Intent
import app.notifee.core.RebootBroadcastReceiver

class UpdateReceiver : RebootBroadcastReceiver() {
  override fun onReceive(context: Context, intent: Intent) {
    super.onReceive(context, Intent(Intent.ACTION_BOOT_COMPLETED))
  }
}
`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withReceiverClass = (config) =>
  withMainApplication(config, async (mod) => {
    const file = path.join(path.dirname(mod.modResults.path), 'UpdateReceiver.kt');
    await fs.writeFile(file, `package ${mod.android?.package}\n${SOURCE}`);
    return mod;
  });

/**
 * Some phones drop an app's alarms when it is updated, and notifee sets them again only after a restart.
 * This has it treat an update as one.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(withReceiverClass(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = application.receiver?.filter(({ $ }) => $['android:name'] !== RECEIVER.$['android:name']);
    application.receiver = [...(others ?? []), RECEIVER];
    return mod;
  });
