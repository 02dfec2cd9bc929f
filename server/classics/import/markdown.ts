import { lexer, type MarkedToken, type Token } from 'marked';
import { paragraph, type Paragraph } from './manuscript';
import { unwrap, wrapWidthOf } from './wrapping';

/** A paragraph, with its level if the file marks it as a heading. */
export type Leveled = Paragraph & { level?: number };

/** What a copy from a wiki leaves behind: its address, template marks and heading signs. */
const LEFTOVERS = /^Source: *https?:\S+$|\{\{\{\d+\}\}\}|\{\{\w+\||\}\}|^={2,}(?=[^=\n])|(?<=[^=\n])={2,}$/gm;

function wordsOf(tokens: Token[]): string {
  return (tokens as MarkedToken[])
    .map((token) => {
      if (token.type === 'br') return '\n';
      if (token.type === 'html' || token.type === 'image') return '';
      if ('tokens' in token && token.tokens) return wordsOf(token.tokens);
      return 'text' in token ? token.text : '';
    })
    .join('');
}

/** Block quotes are commentary. */
export function markdownParagraphs(source: string): Leveled[] {
  const text = source.replace(LEFTOVERS, '');
  const width = wrapWidthOf(text);

  function read(tokens: Token[], kind: Paragraph['kind']): Leveled[] {
    const prose = (words: string): Leveled[] => unwrap(words, width).map((each) => paragraph(kind, each));
    return (tokens as MarkedToken[]).flatMap((token) => {
      switch (token.type) {
        case 'heading':
          return [{ ...paragraph('heading', wordsOf(token.tokens).replace(/\n/g, '')), level: token.depth }];
        case 'blockquote':
          return read(token.tokens, 'commentary');
        case 'list':
          return token.items.flatMap((item) => read(item.tokens, kind));
        case 'table':
          return [token.header, ...token.rows].flatMap((row) =>
            prose(row.map((cell) => wordsOf(cell.tokens)).join('\u3000')),
          );
        case 'html':
          return prose(token.text.replace(/<[^<>]*>/g, ''));
        default:
          return prose(wordsOf([token]));
      }
    });
  }

  return read(lexer(text), 'text');
}
