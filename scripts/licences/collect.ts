import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Licences } from '@/src/domain/account/licences';

/** Dependencies of the app's libraries that run only while it is built. */
const BUILD_TOOLS =
  /^(@types\/|@babel\/(?!runtime$)|babel-|metro|@expo\/(?!vector-icons|log-box|dom-webview)|@react-native\/(codegen|community-cli|gradle)|expo-modules-autolinking|hermes-compiler|lightningcss|yargs)/;
/** The server's, but the app shows its text. */
const STARTING_BOOKS = '@freizl/yijing';
const NOTICE_FILE = /^(licen[cs]e|copying|notice|third.party.licen)/i;

interface Manifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

const read = (...parts: string[]): string => readFileSync(path.join(...parts), 'utf8');
const manifestOf = (folder: string): Manifest => JSON.parse(read(folder, 'package.json'));
const needsOf = (folder: string): string[] => Object.keys(manifestOf(folder).dependencies ?? {});

/** Looks where Node would: beside the package that asks, then ever further up. */
function locate(name: string, from: string): string {
  const folder = path.join(from, 'node_modules', name);
  return from === '.' || existsSync(folder) ? folder : locate(name, path.dirname(from));
}

function shippedFolders(): string[] {
  const folders = new Set([...needsOf('.'), STARTING_BOOKS].map((name) => locate(name, '.')));
  for (const folder of folders) {
    for (const name of needsOf(folder)) if (!BUILD_TOOLS.test(name)) folders.add(locate(name, folder));
  }
  return [...folders];
}

function noticesIn(folder: string, wanted = NOTICE_FILE): string {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => wanted.test(name))
    .map((item) => (item.isFile() ? read(folder, item.name) : noticesIn(path.join(folder, item.name), /./)))
    .join('\n\n');
}

function paragraphsOf(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/(\s|[-=]{4,})+/g, ' ').trim())
    .filter(Boolean);
}

/** The notices of all that the app ships, read from the installed packages. */
export function collectLicences(): Licences {
  const works = new Map([
    ['Noto Serif CJK', { licence: 'OFL-1.1', text: read('assets/fonts/OFL.txt') }],
    ['country-coder', { licence: 'ISC', text: read('src/domain/map/mainlandRings.licence.txt') }],
  ]);
  for (const folder of shippedFolders()) {
    const { name, license = '' } = manifestOf(folder);
    if (!works.has(name)) works.set(name, { licence: license, text: noticesIn(folder) });
  }
  const sorted = [...works].sort(([a], [b]) => a.localeCompare(b, 'en'));
  const paragraphs = [...new Set(sorted.flatMap(([, { text }]) => paragraphsOf(text)))];
  return {
    works: sorted.map(([name, { licence, text }]) => ({
      name,
      licence,
      text: paragraphsOf(text).map((paragraph) => paragraphs.indexOf(paragraph)),
    })),
    paragraphs,
  };
}
