/** XML or HTML that is safe to put in a document as it is. */
export interface Markup {
  readonly source: string;
}

/** Text is escaped, lists are joined, and what is absent or false is left out. */
export type Content = Markup | string | number | false | null | undefined | readonly Content[];

/** Control characters other than tabs and line ends, non-characters, and halves of surrogate pairs. */
const UNWRITABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f-\u009f\ufffe\uffff\ud800-\udfff]/gu;
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Drops the characters that would make a reader refuse the whole file. */
export const writable = (text: string): string => text.replace(UNWRITABLE, '');

function sourceOf(content: Content): string {
  if (typeof content === 'number') return String(content);
  if (!content) return '';
  if (typeof content === 'string')
    return writable(content).replace(/[&<>"]/g, (sign) => ENTITIES[sign] ?? sign);
  return 'source' in content ? content.source : content.map(sourceOf).join('');
}

/** A template tag. Attribute values go in double quotes. */
export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return { source: literals.reduce((source, literal, at) => source + sourceOf(values[at - 1]) + literal) };
}
