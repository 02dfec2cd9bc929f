import { useEffect, useState } from 'react';
import { NAME_LENGTH } from '@/src/domain/text/limits';

const TYPING_PAUSE_MS = 250;

export interface Search {
  text: string;
  setText(text: string): void;
  /** What to ask the server for: the trimmed text, once typing pauses. */
  term: string;
}

const termOf = (text: string): string => [...text.trim()].slice(0, NAME_LENGTH).join('');

export function useSearchTerm(initial = ''): Search {
  const [text, setText] = useState(initial);
  const [term, setTerm] = useState(termOf(initial));
  useEffect(() => {
    const timer = setTimeout(() => setTerm(termOf(text)), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, term };
}
