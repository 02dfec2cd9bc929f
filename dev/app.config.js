const withEnvironment = require('../app.config');

const { expo } = JSON.parse(JSON.stringify(require('../app.json')).replaceAll('"./', '"../'));

// The same app, with its file paths seen from one folder down. Expo looks for a favicon from elsewhere.
module.exports = withEnvironment({
  config: { ...expo, web: { ...expo.web, favicon: require.resolve(expo.web.favicon) } },
});
