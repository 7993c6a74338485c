import type { CurrentUser, Schema } from '@/lib/api/types';
import { formatDate } from '@/lib/core/formatting/dates';
import { SECTION_LABELS } from '@/lib/features/chat/labels';

export interface AttentionItem {
  kind: 'approved' | 'unanswered' | 'inactive';
  /** The id of the application, the conversation or the client, according to `kind`. */
  id: string;
  clientName: string;
  description: string;
}

export interface AttentionGroup {
  title: string;
  items: AttentionItem[];
}

/** Returns the groups that have items. */
export function groupAttentionItems(response: Schema<'AttentionItems'>): AttentionGroup[] {
  const groups: AttentionGroup[] = [
    {
      title: 'Approved, not sent yet',
      items: response.approvedApplications.map((application) => ({
        kind: 'approved',
        id: application.applicationId,
        clientName: application.clientName,
        description: `Approved: ${application.company}, ${application.roleTitle}`,
      })),
    },
    {
      title: 'Waiting for an answer',
      items: response.unansweredConversations.map((conversation) => ({
        kind: 'unanswered',
        id: conversation.conversationId,
        clientName: conversation.clientName,
        description: `${SECTION_LABELS[conversation.section]}: ${conversation.preview}`,
      })),
    },
    {
      title: 'Nothing sent for 7 days',
      items: response.inactiveClients.map(({ clientId, clientName, lastSentOn }) => ({
        kind: 'inactive',
        id: clientId,
        clientName,
        description: lastSentOn
          ? `Nothing sent since ${formatDate(lastSentOn)}`
          : 'Nothing sent yet',
      })),
    },
  ];
  return groups.filter((group) => group.items.length > 0);
}

/** Takes one item from each group in turn, so that a short prefix shows every kind. */
function interleaveGroups(groups: AttentionGroup[]): AttentionItem[] {
  const roundCount = Math.max(0, ...groups.map((group) => group.items.length));
  return Array.from({ length: roundCount }).flatMap((_, index) =>
    groups.flatMap((group) => group.items[index] ?? []),
  );
}

/** Writers and coaches send no applications, so their messages precede every other kind. */
export function prioritizeItems(
  groups: AttentionGroup[],
  teamType: CurrentUser['teamType'],
): AttentionItem[] {
  const items = interleaveGroups(groups);
  if (teamType !== 'writer' && teamType !== 'coach') return items;
  return [
    ...items.filter(({ kind }) => kind === 'unanswered'),
    ...items.filter(({ kind }) => kind !== 'unanswered'),
  ];
}
