// Jest awaits a function that a setup file exports, so tests can call `getSkia()` synchronously.
module.exports = require('../support/skia').loadSkia;
