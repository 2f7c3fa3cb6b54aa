import type { ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { DiscardGuard } from './DiscardGuard';
import { FormBody } from './FormBody';
import type { FormExit } from './useFormExit';

interface FormScreenProps<Draft extends FieldValues, Values> {
  title: string;
  form: UseFormReturn<Draft, unknown, Values>;
  exit: FormExit;
  headerAction?: ReactNode;
  buttons: ReactNode;
  children: ReactNode;
}

export function FormScreen<Draft extends FieldValues, Values>({
  title,
  form,
  exit,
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
        <DiscardGuard exit={exit} />
        <FormBody buttons={buttons} contentStyle={styles.fields}>
          {children}
        </FormBody>
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: 14, paddingTop: 4 } });
