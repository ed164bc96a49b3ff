const { TestEnvironment } = require('jest-environment-node');
const NodeXmlHttpRequest = require('xhr2');

/** Firestore sends each GET with an empty body, which xhr2 warns about. */
class XMLHttpRequest extends NodeXmlHttpRequest {
  send(body) {
    super.send(body || undefined);
  }
}

/** React Native's test environment, with a network for the Firebase SDKs. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['node', 'require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.XMLHttpRequest = XMLHttpRequest;
  }
};
