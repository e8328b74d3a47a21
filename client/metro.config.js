const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Settings are inlined into transformed files, so they must key the cache.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) =>
    name.startsWith("EXPO_PUBLIC_"),
  ),
);
config.resolver.assetExts.push("woff2");

module.exports = config;
