const { TestEnvironment } = require('jest-environment-node');

/** React Native's test environment, with Firebase's Node transport. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['node', 'require', 'react-native'];
};
