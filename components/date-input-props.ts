import type { FieldProps } from './field-frame';

export type DateInputProps = FieldProps & {
  /** A calendar day, as YYYY-MM-DD. */
  value: string | null;
  onChange: (day: string | null) => void;
  /** Offers to clear the day. */
  optional?: boolean;
};
