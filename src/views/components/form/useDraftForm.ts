import { useForm, type DefaultValues, type FieldErrors, type FieldValues } from 'react-hook-form';
import type { LengthFormat, Parsed } from '../../../types';
import { formatLengthInput } from '../../../utils/length';
import { acceptValue } from '../../../utils/parsed';

/** The outcome of parsing each field of a draft. A problem appears beside the field of its key. */
export type ParsedFields<Values> = { [Key in keyof Values]: Parsed<Values[Key]> };

/** A form whose rules are declared once, in `parseDraft`. `handleSubmit` yields parsed values. */
export function useDraftForm<Draft extends FieldValues, Values extends FieldValues>(
  initialDraft: Draft,
  parseDraft: (draft: Draft) => ParsedFields<Values>,
) {
  return useForm<Draft, unknown, Values>({
    defaultValues: initialDraft as DefaultValues<Draft>,
    resolver(draft) {
      const values: FieldValues = {};
      const errors: FieldValues = {};
      for (const [name, field] of Object.entries<Parsed<unknown>>(parseDraft(draft))) {
        if (field.isValid) {
          values[name] = field.value;
        } else {
          errors[name] = { type: 'validate', message: field.problem };
        }
      }
      return Object.keys(errors).length === 0
        ? { values: values as Values, errors: {} }
        : { values: {}, errors: errors as FieldErrors<Draft> };
    },
  });
}

type ParseLength = (text: string, format: LengthFormat) => Parsed<number>;

export function formatLengthDraft(mm: number | null | undefined, format: LengthFormat): string {
  return mm === null || mm === undefined ? '' : formatLengthInput(mm, format);
}

/** Keeps `storedMm` while `text` is unedited, because the text may be a rounding of it. */
export function parseLengthDraft(
  text: string,
  storedMm: number | null | undefined,
  format: LengthFormat,
  parseText: ParseLength,
): Parsed<number> {
  const isUnedited = typeof storedMm === 'number' && text === formatLengthInput(storedMm, format);
  return isUnedited ? acceptValue(storedMm) : parseText(text, format);
}

/** Like `parseLengthDraft`, but blank `text` gives null. */
export function parseOptionalLengthDraft(
  ...parameters: Parameters<typeof parseLengthDraft>
): Parsed<number | null> {
  return parameters[0].trim() === '' ? acceptValue(null) : parseLengthDraft(...parameters);
}
