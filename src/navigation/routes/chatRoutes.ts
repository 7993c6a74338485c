import { ChatScreen } from '@/screens/shared/ChatScreen';
import { MessagesScreen } from '@/screens/shared/MessagesScreen';

export const messagesTab = { Messages: MessagesScreen };

export const chatScreens = { Chat: ChatScreen };
