import { useEffect, useState } from 'react';
import { NAME_LENGTH } from '@/src/domain/text/limits';

const TYPING_PAUSE_MS = 250;

export interface Search {
  text: string;
  setText(text: string): void;
  /** What to ask the server for: the trimmed text, once typing pauses. */
  term: string;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  const [term, setTerm] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setTerm([...text.trim()].slice(0, NAME_LENGTH).join('')), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, term };
}
