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

exports.chromiumOptions = () => ({
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', '--disable-quic'],
});
