import { execFileSync } from 'node:child_process';

/** Exports the dev entry for the web and returns its folder. `REUSE_BUILD=1` keeps the last export. */
export function exportDevWeb() {
  if (!process.env.REUSE_BUILD) {
    execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', '../dist/dev-web', 'dev'], {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...process.env },
    });
  }
  return 'dist/dev-web';
}
