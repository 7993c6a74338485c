import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Schema } from '@/lib/api/types';
import { optionalLinkSchema } from '@/lib/core/linkSchema';
import { createTextSchema } from '@/lib/core/textSchema';
import type { LocalFile } from '@/lib/device';

import type { ApplicationDetail, ApplicationStatus } from './types';

export const applicationFormSchema = z.object({
  clientId: z.string().min(1, 'Choose a client'),
  jobUrl: optionalLinkSchema,
  company: createTextSchema(200).min(1, 'Enter the company'),
  roleTitle: createTextSchema(200).min(1, 'Enter the role'),
  status: z.custom<ApplicationStatus>(),
  requestApproval: z.boolean(),
  appliedAt: z.string().nullable(),
  resumeId: z.string().nullable(),
  coverLetterId: z.string().nullable(),
  /** A file that is still to be uploaded, or the stored one. */
  confirmation: z.custom<LocalFile | Schema<'FileInfo'> | null>(),
  notes: createTextSchema(5000),
  salaryNote: createTextSchema(500).transform((text) => text || null),
});

export type ApplicationFormValues = z.input<typeof applicationFormSchema>;
export type ApplicationFormOutput = z.output<typeof applicationFormSchema>;
export type ApplicationForm = UseFormReturn<ApplicationFormValues, unknown, ApplicationFormOutput>;

export const CLIENT_INDEPENDENT_FIELDS = applicationFormSchema
  .keyof()
  .exclude(['clientId', 'resumeId', 'coverLetterId']).options;

export const EMPTY_FORM_VALUES: ApplicationFormValues = {
  clientId: '',
  jobUrl: '',
  company: '',
  roleTitle: '',
  status: 'applied',
  requestApproval: false,
  appliedAt: null,
  resumeId: null,
  coverLetterId: null,
  confirmation: null,
  notes: '',
  salaryNote: '',
};

export function toFormValues(application: ApplicationDetail): ApplicationFormValues {
  const { resume, coverLetter, confirmation } = application.submission;
  return {
    clientId: application.clientId,
    jobUrl: application.jobUrl ?? '',
    company: application.company,
    roleTitle: application.roleTitle,
    status: application.status,
    requestApproval: false,
    appliedAt: application.appliedAt,
    resumeId: resume?.id ?? null,
    coverLetterId: coverLetter?.id ?? null,
    confirmation,
    notes: application.notes,
    salaryNote: application.salaryNote ?? '',
  };
}

/** Clears the values of fields that a new application's status hides. */
export function clearHiddenValues(values: ApplicationFormOutput): ApplicationFormOutput {
  return values.status === 'planned'
    ? { ...values, appliedAt: null, confirmation: null }
    : { ...values, requestApproval: false };
}
