import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { expo } from '@/scripts/expo';
import { buildProduction } from '../support/webBuild';

const BUILD_LIMIT_MS = 1_200_000;
const PHONES = 'dist/phones';
const WEB_ONLY = /^(app|src)\/.*\.web\.tsx?$|node_modules\/(leaflet|react-native-web)\//;
const PHONE_ONLY = /node_modules\/react-native-(ble-plx|bluetooth-classic|maps|tcp-socket)\//;

/** The files behind the source maps in a folder, as paths from the repository's root. */
function sourcesIn(folder) {
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(folder, name), 'utf8')).sources)
    .map((source) => source.replace(process.cwd(), '').replace(/^[./]*\//, ''));
}

beforeAll(() => {
  buildProduction();
  // Hermes's compiler refuses any syntax or pattern that a phone cannot run. It has no build for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const options = ['--platform', 'android', '--platform', 'ios', '--source-maps', '--output-dir', PHONES];
  expo(['export', ...options, ...(hasCompiler ? [] : ['--no-bytecode'])], {
    EXPO_PUBLIC_API_URL: 'https://ziwu.example',
  });
}, BUILD_LIMIT_MS);

describe.each([
  ['the server', 'dist/server', 'server/main.ts', /^(app|src\/(components|hooks|services))\//],
  ['the web app', 'dist/web/_expo/static/js/web', 'app/createApp.tsx', PHONE_ONLY],
  ['the Android app', `${PHONES}/_expo/static/js/android`, 'src/services/rtk/links/classic.ts', WEB_ONLY],
  ['the iOS app', `${PHONES}/_expo/static/js/ios`, 'src/services/rtk/links/ble.ts', WEB_ONLY],
])('%s', (_name, folder, ownFile, foreign) => {
  test('holds nothing from dev/ or from a test', () => {
    const sources = sourcesIn(folder);
    expect(sources).toContain(ownFile);
    expect(sources.filter((source) => /^(dev|test)\/|\.test\.tsx?$/.test(source))).toEqual([]);
  });

  test("holds no other platform's code", () => {
    expect(sourcesIn(folder).filter((source) => foreign.test(source))).toEqual([]);
  });
});
