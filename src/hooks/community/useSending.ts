import { useState } from 'react';
import { useAction } from '../useAction';
import type { Draft, DraftEditor } from './useDraft';

export interface Sending {
  run(): void;
  busy: boolean;
  /** Why the last try failed. */
  error: unknown;
}

/** Sends a draft. A failure stays on show beside it, since a toast would be gone before the network is back. */
export function useSending(draft: DraftEditor, send: (draft: Draft) => Promise<unknown>): Sending {
  const [error, setError] = useState<unknown>(null);
  const action = useAction(async () => {
    if (draft.sendable) await draft.sendWith(send).then(() => setError(null), setError);
  });
  if (error && !draft.sendable) setError(null);
  return { ...action, error };
}
