import { formatList, getFirstName } from '@/lib/core/formatting/text';
import { isImageType } from '@/lib/features/files/attachmentRules';

import type { ConversationSection, Message, Participant } from './types';

export const SECTION_LABELS: Record<ConversationSection, string> = {
  general: 'General',
  resume_updates: 'Resume Updates',
};

export const SECTIONS = Object.keys(SECTION_LABELS) as ConversationSection[];

export const TEAM_TYPE_LABELS = { recruiter: 'Recruiter', writer: 'Writer', coach: 'Coach' };

/** "Tom Becker" or "Priya, Tom and Daniel". */
export function formatParticipantNames(participants: Participant[]): string {
  if (participants.length > 1) return formatFirstNames(participants);
  return participants[0]?.name ?? 'Your team';
}

/** "Priya and Tom are online", or undefined when nobody is. */
export function formatOnlineParticipants(participants: Participant[]): string | undefined {
  const onlineParticipants = participants.filter((participant) => participant.online);
  if (onlineParticipants.length === 0) return undefined;
  const verb = onlineParticipants.length === 1 ? 'is' : 'are';
  return `${formatFirstNames(onlineParticipants)} ${verb} online`;
}

export function formatMessagePreview(message: Message | null, userId: string): string {
  if (!message) return 'No messages yet';
  if (message.deleted) return 'Message deleted';
  const { attachment, senderId, senderName, text } = message;
  const sender = senderId === userId ? 'You' : getFirstName(senderName);
  if (text || !attachment) return `${sender}: ${text.replace(/\s+/g, ' ')}`;
  return `${sender}: ${isImageType(attachment.contentType) ? 'Photo' : attachment.name}`;
}

function formatFirstNames(participants: Participant[]): string {
  return formatList(participants.map((participant) => getFirstName(participant.name)));
}
