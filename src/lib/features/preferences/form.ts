import { z } from 'zod';

import { createTextSchema } from '@/lib/core/textSchema';

import { isAmbiguousEntry } from './companyEntries';
import type { SearchPreferences } from './queries';

/** One entry per line. The last line is the one being typed, so saving includes it too. */
const entryListSchema = z
  .string()
  .transform(splitEntries)
  .refine((entries) => entries.length <= 50, 'Add at most 50')
  .refine(
    (entries) => entries.every(({ length }) => length <= 200),
    'Use at most 200 characters each',
  );

export const preferencesFormSchema = z.object({
  targetRoles: entryListSchema,
  locations: entryListSchema,
  workArrangements: z.custom<SearchPreferences['workArrangements']>(),
  minimumSalary: createTextSchema(100),
  excludedCompanies: entryListSchema.refine(
    (entries) => !entries.some(isAmbiguousEntry),
    'Answer the question below, then save',
  ),
  requiresApproval: z.boolean(),
});

export type PreferencesFormValues = z.input<typeof preferencesFormSchema>;
export type PreferencesFormOutput = z.output<typeof preferencesFormSchema>;

export function splitEntries(text: string): string[] {
  return [...new Set(text.split('\n').map((line) => line.trim()))].filter(Boolean);
}

export function joinEntries(entries: readonly string[], draft = ''): string {
  return [...entries, draft].join('\n');
}

export function toFormValues(preferences: SearchPreferences): PreferencesFormValues {
  return {
    targetRoles: joinEntries(preferences.targetRoles),
    locations: joinEntries(preferences.locations),
    workArrangements: preferences.workArrangements,
    minimumSalary: preferences.minimumSalary,
    excludedCompanies: joinEntries(preferences.excludedCompanies),
    requiresApproval: preferences.requiresApproval,
  };
}
