import type { Schema } from '@/lib/api/types';

export type Conversation = Schema<'ConversationDetail'>;
export type ConversationSection = Schema<'ConversationSection'>;
export type Participant = Schema<'Participant'>;
export type Message = Schema<'MessageDetail'>;
export type MessageDocument = Schema<'MessageDocument'>;
export type MessagePage = Schema<'MessagePage'>;
