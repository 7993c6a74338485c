import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** The props of every field that is bound to a react-hook-form value. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
}
