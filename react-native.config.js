module.exports = {
  dependencies: {
    // iOS scans QR codes with AVFoundation. This package's ML Kit pod is
    // reported to break builds for arm64 simulators.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
