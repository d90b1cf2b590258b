const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const rootDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [rootDirectory];
const serverDirectory = path.join(rootDirectory, "server", path.sep);
config.resolver.blockList.push(new RegExp(`^${serverDirectory.replace(/\W/g, "\\$&")}`));

module.exports = withNativeWind(config, {
  input: "../src/global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
