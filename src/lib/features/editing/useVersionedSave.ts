import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError, type ErrorMessages } from '@/lib/api/errors';

export const STALE_EDIT_MESSAGES = {
  stale_version: 'Someone else changed this while you were editing. Check it and save again.',
} as const satisfies ErrorMessages;

/**
 * Returns a function that runs `save` with the version on which the form's values are based.
 *
 * If that version is stale, the other person's changes are merged into the form, a field that both
 * changed gets an error, and the server's error is rethrown. The next save uses the new version.
 */
export function useVersionedSave<Stored extends { version: number }, Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setValue' | 'setError'>,
  initialRecord: Stored,
  toFormValues: (record: Stored) => Values,
): <Result>(save: (version: number) => Promise<Result>) => Promise<Result> {
  const [baseRecord, setBaseRecord] = useState(initialRecord);

  function mergeRecord(currentRecord: Stored): void {
    const [base, current] = [toFormValues(baseRecord), toFormValues(currentRecord)];
    const own = form.getValues();
    for (const name of Object.keys(base) as FieldPath<Values>[]) {
      if (isEqual(current[name], base[name]) || isEqual(current[name], own[name])) continue;
      if (isEqual(own[name], base[name])) form.setValue(name, current[name]);
      else form.setError(name, { message: formatConflict(name, current[name]) });
    }
    setBaseRecord(currentRecord);
  }

  return async (save) => {
    try {
      return await save(baseRecord.version);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'stale_version') {
        mergeRecord(error.body.current as Stored);
      }
      throw error;
    }
  };
}

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function formatConflict(fieldName: string, value: unknown): string {
  const isReadable = typeof value === 'string' && value !== '' && !fieldName.endsWith('Id');
  const change = isReadable ? `changed this to “${value.trim()}”` : 'changed this too';
  return `Someone else ${change}. Save again to replace it with yours.`;
}
