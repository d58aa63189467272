const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const STAY_AWAKE = `    ProcessInfo.processInfo.performExpiringActivity(withReason: "Answer a reminder") { expired in
      if !expired { Thread.sleep(forTimeInterval: 15) }
    }`;

/**
 * Notifee tells iOS at once that a notification button has been handled. Where that press launched the
 * app, iOS could then suspend it before the JavaScript has loaded and saved the answer.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: STAY_AWAKE,
      tag: 'steadwell-time-to-answer',
      anchor: /let factory = ExpoReactNativeFactory/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
