const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    let delegate = ReactNativeDelegate()';

const STAY_AWAKE = `    ProcessInfo.processInfo.performExpiringActivity(withReason: "Answer a reminder") { expired in
      if !expired { Thread.sleep(forTimeInterval: 15) }
    }

`;

/**
 * Notifee tells iOS at once that a notification button has been handled. Where that press launched the
 * app, iOS could then suspend it before the JavaScript has loaded and saved the answer.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ANCHOR)) throw new Error('withTimeToAnswer: AppDelegate.swift has changed shape.');
    if (!contents.includes(STAY_AWAKE))
      mod.modResults.contents = contents.replace(ANCHOR, STAY_AWAKE + ANCHOR);
    return mod;
  });
