const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

/** Adds to app.json what comes from the build's environment. */
module.exports = ({ config }) => ({
  ...config,
  plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
  extra: { ...config.extra, hasGoogleMapsKey: !!androidGoogleMapsApiKey },
});
