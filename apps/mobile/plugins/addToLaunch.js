const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/**
 * Adds Swift to the app delegate's launch, at a point where `factory` exists.
 *
 * @param {import('expo/config').ExpoConfig} config
 * @param {string} tag
 * @param {string} swift
 * @returns {import('expo/config').ExpoConfig}
 */
function addToLaunch(config, tag, swift) {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: swift,
      tag,
      anchor: /reactNativeDelegate = delegate/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
}

module.exports = { addToLaunch };
