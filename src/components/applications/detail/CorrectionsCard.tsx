import { Card } from '@/components/shared/layout/Card';
import { ListRow } from '@/components/shared/layout/ListRow';
import type { Schema } from '@/lib/api/types';
import { formatDate, formatDateTime } from '@/lib/core/formatting/dates';
import { joinDetails } from '@/lib/core/formatting/text';

type Correction = Schema<'CorrectionEntry'>;

const FIELD_LABELS: Record<Correction['field'], string> = {
  company: 'Company',
  role_title: 'Role',
  job_url: 'Job link',
  applied_at: 'Applied date',
  resume_id: 'Resume',
  cover_letter_id: 'Cover letter',
  confirmation_id: 'Confirmation',
};

export function CorrectionsCard({ corrections }: { corrections: Correction[] }) {
  if (corrections.length === 0) return null;

  return (
    <Card title="Changed after sending">
      {corrections.map((correction, index) => (
        <ListRow
          key={index}
          icon="create-outline"
          label={`${FIELD_LABELS[correction.field]} was ${formatPreviousValue(correction)}`}
          description={joinDetails(formatDateTime(correction.at), correction.byUser.name)}
        />
      ))}
    </Card>
  );
}

function formatPreviousValue({ field, previousValue }: Correction): string {
  if (previousValue === null) return 'added';
  return field === 'applied_at' ? formatDate(previousValue) : `“${previousValue}”`;
}
