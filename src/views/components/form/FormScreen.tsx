import type { ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { FormBody } from './FormBody';

interface FormScreenProps<Draft extends FieldValues, Values> {
  title: string;
  form: UseFormReturn<Draft, unknown, Values>;
  headerAction?: ReactNode;
  buttons: ReactNode;
  children: ReactNode;
}

export function FormScreen<Draft extends FieldValues, Values>({
  title,
  form,
  headerAction,
  buttons,
  children,
}: FormScreenProps<Draft, Values>) {
  return (
    <Screen>
      <ScreenHeader title={title} exit="close">
        {headerAction}
      </ScreenHeader>
      <FormProvider {...form}>
        <FormBody buttons={buttons} contentStyle={styles.fields}>
          {children}
        </FormBody>
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: 14, paddingTop: 4 } });
