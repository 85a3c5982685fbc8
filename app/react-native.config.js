module.exports = {
  // `npm run check:phone` checks that both native projects carry every font in these folders.
  assets: ['./src/view/assets/fonts'],
  dependencies: {
    // Its ML Kit does not link for an Apple silicon simulator, and iOS has its own QR decoder.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
    // On iOS it takes over the audio session as it loads, and the alarm there rings on silent anyway.
    'react-native-volume-manager': { platforms: { ios: null } },
  },
};
