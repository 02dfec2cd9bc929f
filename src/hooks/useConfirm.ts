import { atom, useSetAtom } from 'jotai';
import { useCallback } from 'react';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const questionAtom = atom<(Question & { answer(confirmed: boolean): void }) | null>(null);

/** Asks in the app's own dialog, since `Alert` does nothing on the web. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const setQuestion = useSetAtom(questionAtom);
  return useCallback(
    (question) =>
      new Promise((resolve) => {
        const answer = (confirmed: boolean): void => {
          setQuestion(null);
          resolve(confirmed);
        };
        setQuestion((earlier) => {
          earlier?.answer(false);
          return { ...question, answer };
        });
      }),
    [setQuestion],
  );
}
