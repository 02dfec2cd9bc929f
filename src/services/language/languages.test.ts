import { expect, test } from 'vitest';
import { languageFor } from './languages';

test.each([
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-TW', 'en'], 'zh-Hant'],
  [['th-TH', 'zh-Hant-CN'], 'zh-Hant'],
  [['en-HK', 'zh-HK'], 'en'],
  [['de-DE'], 'en'],
])('a device set to %j gets %s', (tags, language) => {
  expect(languageFor(tags)).toBe(language);
});
