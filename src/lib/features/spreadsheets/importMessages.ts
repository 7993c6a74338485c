import { ApiError, getErrorMessage } from '@/lib/api/errors';
import type { Schema } from '@/lib/api/types';

export const IMPORT_TOO_LARGE_MESSAGE = 'This file is over 5 MB. Split it and import each part.';

export const IMPORT_FIELD_LABELS: Record<Schema<'ImportField'>, string> = {
  company: 'Company',
  roleTitle: 'Role',
  status: 'Status',
  appliedAt: 'Date applied',
  statusDate: 'Status date',
  jobUrl: 'Job link',
  requisitionId: 'Job ID',
  notes: 'Notes',
  salaryNote: 'Salary',
};

export function isDateOrderError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'ambiguous_date_order';
}

export function describeFileError(error: unknown): string {
  const { line, value }: Record<string, unknown> = error instanceof ApiError ? error.body : {};
  return getErrorMessage(error, {
    ambiguous_date_order: `“${value}” on line ${line} could be read in more than one way. Which comes first in this file?`,
    content_too_large: IMPORT_TOO_LARGE_MESSAGE,
    import_empty_file: 'This file is empty.',
    import_malformed_csv: `Line ${line} has a quotation mark that is unclosed or out of place. Fix it and try again.`,
    import_second_header: `Line ${line} starts a second table with other columns. Save each table as its own file.`,
    import_too_many_columns: `Line ${line} has more than 100 columns. Remove those you don’t need.`,
    import_too_many_rows: 'This file has more than 10,000 rows. Split it and import each part.',
    import_unsupported_file:
      'This file can’t be read. Save it as CSV, or as XLSX without a password.',
    import_workbook_too_large: 'This workbook is too large. Save the sheet you need as CSV.',
  });
}

export function describeRowError({ code, field, value }: Schema<'ImportRowError'>): string {
  const label = field && IMPORT_FIELD_LABELS[field];
  const messages: Record<Schema<'RowErrorCode'>, string> = {
    missing_company_and_role: 'It has no company or role.',
    missing_value: `The ${label} cell is empty.`,
    value_too_long: `The ${label} cell is too long.`,
    unknown_status: `“${value}” isn’t a known status. Choose what it means, under Columns.`,
    invalid_date: `${label} “${value}” isn’t a date with a day, month and year.`,
    future_date: `${label} “${value}” is in the future.`,
    above_header: 'It is above the header row.',
    invalid_encoding: 'Some of its letters can’t be read. Choose another alphabet, under Columns.',
    extra_cells: 'It has more cells than the header. Put text with commas in quotation marks.',
  };
  return messages[code];
}
