module.exports = {
  dependencies: {
    // Its ML Kit pod has no arm64 simulator build. iOS reads QR codes through AVFoundation instead.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
