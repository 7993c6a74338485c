import type { ConversationSection } from './types';

export interface ConversationFilters {
  clientId?: string;
  section?: ConversationSection;
}

export const chatKeys = {
  conversations: ['conversations'],
  conversationList: (filters: ConversationFilters) => ['conversations', 'list', filters],
  conversation: (conversationId: string) => ['conversations', 'detail', { conversationId }],
  history: (conversationId: string) => ['messages', { conversationId }],
} as const;
