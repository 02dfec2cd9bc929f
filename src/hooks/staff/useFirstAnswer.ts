import { useState } from 'react';
import type { ApiQuery } from '../useApi';

/** What a form starts from: the server's first answer since it opened, never an older one from the cache. */
export function useFirstAnswer<Data>({ data, fetching, error }: ApiQuery<Data>): Data | undefined {
  const [first, setFirst] = useState<Data>();
  if (first === undefined && data !== undefined && !fetching && !error) setFirst(data);
  return first;
}
