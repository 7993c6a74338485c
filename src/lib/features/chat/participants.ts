import type { Conversation, Participant } from './types';

/** Returns the other side of a conversation: the team for the client, the client for the team. */
export function getCounterparts(conversation: Conversation, userId: string): Participant[] {
  const { clientId, participants } = conversation;
  return participants.filter(({ id }) => (userId === clientId ? id !== clientId : id === clientId));
}

export function getSeenSequence(conversation: Conversation, userId: string): number {
  const counterparts = getCounterparts(conversation, userId);
  return Math.max(0, ...counterparts.map((participant) => participant.lastReadSequence));
}
