// Expo's preset installs a TextDecoder that accepts UTF-8 only. CanvasKit and fontkit need more.
global.TextDecoder = require('node:util').TextDecoder;

// Jest awaits a function that a setup file exports, so tests can call `getSkia()` synchronously.
module.exports = require('../support/skia').loadSkia;
