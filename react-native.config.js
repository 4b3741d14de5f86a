module.exports = {
  dependencies: {
    // ML Kit sends usage metrics that iOS cannot block. The local pod
    // ios/VisionTextRecognition supplies the same native module instead.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};
