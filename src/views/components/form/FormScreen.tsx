import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DoubleTapBlocker } from '../DoubleTapBlocker';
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

/** A double tap on the Save of a form opened from this one must not save this one too. */
function FocusTapBlocker() {
  return useIsFocused() ? <DoubleTapBlocker /> : null;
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
        <FormBody
          buttons={
            <>
              {buttons}
              <FocusTapBlocker />
            </>
          }
          contentStyle={styles.fields}
        >
          {children}
        </FormBody>
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: 14, paddingTop: 4 } });
