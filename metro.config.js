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

const defaultConfig = getDefaultConfig(__dirname);
const { minifierConfig } = defaultConfig.transformer;

module.exports = mergeConfig(defaultConfig, {
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern) },
  transformer: {
    minifierConfig: {
      ...minifierConfig,
      // Hermes reads UTF-8, in which Hangul is half the size of its escapes.
      output: { ...minifierConfig.output, ascii_only: false, comments: false },
    },
  },
});
