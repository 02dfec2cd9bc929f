const { existsSync } = require('node:fs');
const path = require('node:path');

function findChromium() {
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!found) throw new Error('Chromium is not on the PATH: install it, or set CHROMIUM_PATH.');
  return found;
}

/** This list replaces Playwright's own, so it repeats the entries that keep the browser off the network. */
const unwantedFeatures = [
  ...[
    'AimEnabled',
    'LensOverlay',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PreconnectToSearch',
  ],
  ...['DestroyProfileOnBrowserClose', 'HttpsUpgrades', 'PaintHolding', 'ThirdPartyStoragePartitioning'],
  // Each window would otherwise start renderers that no test uses.
  ...['PreloadTopChromeWebUI', 'SpareRendererForSitePerProcess', 'WebUIOmniboxAimPopup', 'WebUIOmniboxPopup'],
];

exports.chromiumOptions = () => ({
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', '--disable-quic', `--disable-features=${unwantedFeatures}`],
});
