import { execFileSync } from 'node:child_process';
import { expo } from '@/scripts/expo';

/** Exports the dev entry for the web and returns its folder. `REUSE_BUILD=1` keeps the last export. */
export function exportDevWeb() {
  if (!process.env.REUSE_BUILD)
    expo(['export', '--platform', 'web', '--output-dir', '../dist/dev-web', 'dev']);
  return 'dist/dev-web';
}

export function buildProduction() {
  if (!process.env.REUSE_BUILD)
    execFileSync('npm', ['run', 'build', '--', '--source-maps'], { stdio: ['ignore', 'ignore', 'inherit'] });
}
