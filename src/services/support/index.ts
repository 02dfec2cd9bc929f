import type { AccountCore } from '../core';
import type { ImagesService } from '../images';
import { openConversation, type Conversation } from './conversation';
import { agentLine, userLine } from './lines';

export interface SupportService {
  /** The user's own thread or, given a user's id, that user's thread as an agent sees it. */
  conversation(customerId?: string): Conversation;
}

export function createSupportService(account: AccountCore, images: ImagesService): SupportService {
  const opened = new Map<string, Conversation>();
  return {
    conversation(customerId) {
      const line = customerId ? agentLine(account.api, customerId) : userLine(account.api);
      const conversation = opened.get(line.name) ?? openConversation(account, images, line);
      opened.set(line.name, conversation);
      return conversation;
    },
  };
}
