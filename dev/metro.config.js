const { join } = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [join(__dirname, "..")];
// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push("wasm");

module.exports = config;
