import { execFileSync } from 'node:child_process';

/** Expo's tree shaking takes about a third off the web app. */
export const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

/** Runs an Expo command that makes no network call, and returns what it printed. */
export function expo(args: string[], env: Record<string, string> = {}): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...process.env, ...env },
  });
}
