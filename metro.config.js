const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const UNWATCHED_DIRECTORIES = [
  '.dev-data',
  'android',
  'benchmarks',
  'build',
  'functions',
  'ios',
  'vendor',
];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern) },
});
