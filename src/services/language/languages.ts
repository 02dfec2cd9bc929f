/** Each language under its own name. */
export const languageNames = { en: 'English', 'zh-Hans': '简体中文', 'zh-Hant': '繁體中文' } as const;
export type Language = keyof typeof languageNames;
export const languages = Object.keys(languageNames) as Language[];

/** The first of the device's languages that the app speaks, else English. */
export function languageFor(tags: string[]): Language {
  const tag = tags.find((each) => /^(en|zh|yue)\b/i.test(each)) ?? 'en';
  if (/^en/i.test(tag)) return 'en';
  return /^yue|-(Hant|TW|HK|MO)\b/i.test(tag) && !/-Hans/i.test(tag) ? 'zh-Hant' : 'zh-Hans';
}
