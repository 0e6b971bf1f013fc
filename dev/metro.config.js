const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [phoneConfig.projectRoot];
config.resolver.assetExts = [...phoneConfig.resolver.assetExts, 'wasm'];
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
