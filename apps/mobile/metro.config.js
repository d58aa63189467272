const { getDefaultConfig } = require('expo/metro-config');

const { implementationAliases, runtimeSettings } = require('./buildSettings');

const config = getDefaultConfig(__dirname);
const aliases = implementationAliases(process.env);

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, aliases[name] ?? name, platform);

// The web build has its settings compiled in, so a cache made with other settings must not be used.
config.cacheVersion = JSON.stringify(runtimeSettings(process.env));

module.exports = config;
