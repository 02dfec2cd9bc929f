module.exports = {
  // iOS has no serial profile over Classic Bluetooth, and the module crashes there without an MFi protocol list.
  dependencies: { 'react-native-bluetooth-classic': { platforms: { ios: null } } },
};
