import { Children, type ReactNode } from 'react';
import { FieldRow, useAreFieldsStacked } from './FieldRow';
import { LengthFieldGroup } from './LengthField';

/** A `FieldRow` of length fields, with the fraction keys directly beneath the focused one. */
export function LengthFieldRow({ children }: { children: ReactNode }) {
  return useAreFieldsStacked() ? (
    <FieldRow>
      {Children.map(children, field => field && <LengthFieldGroup>{field}</LengthFieldGroup>)}
    </FieldRow>
  ) : (
    <LengthFieldGroup>
      <FieldRow>{children}</FieldRow>
    </LengthFieldGroup>
  );
}
