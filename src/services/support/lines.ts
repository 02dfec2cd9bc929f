import type { EndpointKey } from '@/src/contract/api';
import type { MessageFields, MessageRange, Stretch, SupportMessage } from '@/src/contract/support';
import type { ApiClient } from '../api/apiClient';

/** One end of a thread: the user's or an agent's. */
export interface Line {
  /** Names what this device saves for it. */
  name: string;
  isAgent: boolean;
  /** What else changes when the thread is read or grows. */
  summaries: EndpointKey[];
  read(query: MessageRange): Promise<Stretch>;
  send(messageId: string, body: MessageFields): Promise<SupportMessage>;
  markRead(upTo: number): Promise<unknown>;
}

export const CONSOLE_READS: EndpointKey[] = [
  'GET /staff/threads',
  'GET /staff/threads/:id',
  'GET /staff/waiting-count',
];

export function userLine(api: ApiClient): Line {
  return {
    name: 'support',
    isAgent: false,
    summaries: ['GET /support/unread'],
    read: (query) => api.call('GET /support/messages', { query }),
    send: (messageId, body) => api.call('PUT /support/messages/:messageId', { params: { messageId }, body }),
    markRead: (upTo) => api.call('POST /support/read', { body: { upTo } }),
  };
}

export function agentLine(api: ApiClient, id: string): Line {
  return {
    name: `support/${id}`,
    isAgent: true,
    summaries: CONSOLE_READS,
    read: (query) => api.call('GET /staff/threads/:id/messages', { params: { id }, query }),
    send: (messageId, body) =>
      api.call('PUT /staff/threads/:id/messages/:messageId', { params: { id, messageId }, body }),
    markRead: (upTo) => api.call('POST /staff/threads/:id/read', { params: { id }, body: { upTo } }),
  };
}
