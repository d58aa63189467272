const { addToLaunch } = require('./addToLaunch');

// The wait lets an ordinary launch connect its scene first, which passes on the link that opened the app.
// A scene that connects later puts its screen on the host that is already running.
const START_WITHOUT_A_SCENE = `    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }`;

/**
 * With scenes, Expo starts React Native only as one connects. None does when iOS launches the app for a
 * notification's button or the background task, so this starts the JavaScript unless it is running.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => addToLaunch(config, 'steadwell-background-start', START_WITHOUT_A_SCENE);
