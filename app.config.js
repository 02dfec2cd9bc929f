const permissionTexts = require('./assets/permissions.json');

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

/** Adds to app.json the permission prompts in each language, and what comes from the build's environment. */
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...permissionTexts.en } },
  locales: Object.fromEntries(Object.entries(permissionTexts).map(([language, ios]) => [language, { ios }])),
  plugins: [
    ...config.plugins,
    // A right-to-left system language would mirror the screens, east and west included.
    ['expo-localization', { supportsRTL: false, supportedLocales: { ios: Object.keys(permissionTexts) } }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
  extra: { ...config.extra, hasGoogleMapsKey: !!androidGoogleMapsApiKey },
});
