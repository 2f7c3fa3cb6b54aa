import type { LengthFormat } from '../../../types';
import { FormLengthField } from './FormFields';
import { LengthFieldRow } from './LengthFieldRow';

interface FormSizeFieldsProps {
  format: LengthFormat;
  isLinear: boolean;
  /** The field after the last of these. */
  nextName?: string;
}

/** The fields of a `SizeDraft`, with their fraction keys. */
export function FormSizeFields({ format, isLinear, nextName }: FormSizeFieldsProps) {
  return (
    <LengthFieldRow>
      <FormLengthField
        name="lengthMm"
        nextName={isLinear ? nextName : 'widthMm'}
        label="Length"
        format={format}
      />
      {!isLinear && (
        <FormLengthField name="widthMm" nextName={nextName} label="Width" format={format} />
      )}
    </LengthFieldRow>
  );
}
