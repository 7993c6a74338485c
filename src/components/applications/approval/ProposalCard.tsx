import { Card } from '@/components/shared/layout/Card';

import { ApplicationNotes } from '../ApplicationNotes';
import { JobHeading } from '../JobHeading';
import { JobPostingLink } from '../JobPostingLink';
import { DecisionButtons, type DecisionButtonsProps } from './DecisionButtons';

export function ProposalCard({ application, disabled }: DecisionButtonsProps) {
  return (
    <Card className="gap-3">
      <JobHeading application={application} variant="title" hasStatusBadge={false} />
      {application.jobUrl !== null && <JobPostingLink jobUrl={application.jobUrl} />}
      <ApplicationNotes application={application} />
      {/* The list recycles this card, and one job's decision must not carry over to the next. */}
      <DecisionButtons key={application.id} application={application} disabled={disabled} />
    </Card>
  );
}
