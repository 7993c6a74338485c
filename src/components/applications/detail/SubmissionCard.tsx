import { useNavigation } from '@react-navigation/native';
import { Text } from 'react-native';

import { Card } from '@/components/shared/layout/Card';
import { ListRow } from '@/components/shared/layout/ListRow';
import type { Schema } from '@/lib/api/types';
import { formatDateTime, formatDay, formatIsoDate } from '@/lib/core/formatting/dates';
import { joinDetails } from '@/lib/core/formatting/text';
import type { ApplicationDetail } from '@/lib/features/applications/types';
import { DOCUMENT_KINDS, type DocumentKind } from '@/lib/features/documents/labels';
import { getFileTypeLabel } from '@/lib/features/files/fileTypes';

import { AddConfirmationRow, ConfirmationRow } from './ConfirmationRows';
import type { DetailCardProps } from './detailCardProps';

export function SubmissionCard({ application, isStaff }: DetailCardProps) {
  const navigation = useNavigation();
  const { sentAt, resume, coverLetter, confirmation } = application.submission;
  const openDocuments = () => navigation.navigate('Documents', { clientId: application.clientId });

  return (
    <Card
      title={application.status === 'planned' ? 'What we’ll send' : 'What we sent'}
      action={{ label: 'Documents', onPress: openDocuments }}
    >
      <Text className="text-sm text-muted">{describeSubmission(application)}</Text>
      {resume && <SentDocumentRow kind="resume" document={resume} />}
      {coverLetter && <SentDocumentRow kind="cover_letter" document={coverLetter} />}
      {confirmation && <ConfirmationRow applicationId={application.id} file={confirmation} />}
      {!confirmation && isStaff && sentAt !== null && (
        <AddConfirmationRow application={application} />
      )}
    </Card>
  );
}

function describeSubmission({
  status,
  appliedAt,
  isImported,
  sendBlocker,
  submission,
}: ApplicationDetail): string {
  const { sentAt, sentBy, resume } = submission;
  if (sentAt && sentBy && appliedAt) {
    // For a backdated application, `sentAt` is only the time at which it was logged.
    const isBackdated = appliedAt !== formatIsoDate(sentAt);
    return joinDetails(
      `Sent by ${sentBy.name}`,
      isBackdated ? formatDay(appliedAt) : formatDateTime(sentAt),
    );
  }
  if (sendBlocker === 'approval_declined' || sendBlocker === 'company_excluded')
    return 'Nothing will be sent.';
  if (status === 'planned') {
    return resume ? 'Not sent yet.' : 'Not sent yet. The latest resume will go with it.';
  }
  return isImported
    ? 'Imported from an earlier search, so the team sent nothing.'
    : 'Nothing was sent.';
}

interface SentDocumentRowProps {
  kind: DocumentKind;
  document: Schema<'SentDocument'>;
}

function SentDocumentRow({ kind, document }: SentDocumentRowProps) {
  const navigation = useNavigation();
  const { label, icon } = DOCUMENT_KINDS[kind];

  return (
    <ListRow
      icon={icon}
      label={label}
      description={joinDetails(
        document.title !== label && document.title,
        `Version ${document.version}`,
        getFileTypeLabel(document.file.contentType),
      )}
      onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
    />
  );
}
