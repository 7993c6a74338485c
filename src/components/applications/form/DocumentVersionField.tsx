import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { PickerInput } from '@/components/shared/forms/PickerInput';
import { ActionSheet } from '@/components/shared/overlays/ActionSheet';
import { formatDate } from '@/lib/core/formatting/dates';
import { joinDetails } from '@/lib/core/formatting/text';
import type { ApplicationForm } from '@/lib/features/applications/form';
import { DOCUMENT_KINDS } from '@/lib/features/documents/labels';
import { type DocumentSummary, useDocumentVersionsQuery } from '@/lib/features/documents/queries';

const FIELD_NAMES = { resume: 'resumeId', cover_letter: 'coverLetterId' } as const;

interface DocumentVersionFieldProps {
  control: ApplicationForm['control'];
  kind: keyof typeof FIELD_NAMES;
  /** What an empty value means. */
  placeholder: string;
}

/** Renders nothing while the client has no document of `kind`. */
export function DocumentVersionField({ control, kind, placeholder }: DocumentVersionFieldProps) {
  const clientId = useWatch({ control, name: 'clientId' });
  const { field, fieldState } = useController({ control, name: FIELD_NAMES[kind] });
  const { data: versions, isError, refetch } = useDocumentVersionsQuery(clientId, kind);
  const [isChoosing, setIsChoosing] = useState(false);
  const { label, icon } = DOCUMENT_KINDS[kind];
  const selectedVersion = versions?.find(({ id }) => id === field.value);
  const loadError =
    isError && !versions ? 'The versions didn’t load. Tap to try again.' : undefined;
  if (versions?.length === 0) return null;

  return (
    <>
      <PickerInput
        label={label}
        icon="chevron-down"
        valueText={selectedVersion && formatVersion(selectedVersion)}
        placeholder={field.value ? '…' : placeholder}
        error={fieldState.error?.message ?? loadError}
        onPress={loadError ? refetch : () => setIsChoosing(true)}
        onClear={() => field.onChange(null)}
      />
      <ActionSheet
        isVisible={isChoosing}
        title={label}
        onClose={() => setIsChoosing(false)}
        actions={(versions ?? []).map((version) => ({
          icon,
          label: formatVersion(version),
          description: `Added ${formatDate(version.createdAt)}`,
          isSelected: version === selectedVersion,
          onPress: () => field.onChange(version.id),
        }))}
      />
    </>
  );
}

function formatVersion({ title, version }: DocumentSummary): string {
  return joinDetails(title, `Version ${version}`);
}
