import { useForm, type DefaultValues, type FieldErrors, type FieldValues } from 'react-hook-form';
import type { Parsed } from '../../../types';
import type { ParsedFields } from './draftFields';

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
