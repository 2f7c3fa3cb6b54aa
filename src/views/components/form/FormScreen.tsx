import type { ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DeferredContent } from '../DeferredContent';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { useIsShortWindow } from '../windowSize';
import { DiscardGuard } from './DiscardGuard';
import { FormActions, type FormActionHandlers } from './FormActions';
import { FormBody } from './FormBody';
import type { FormExit } from './useFormExit';

interface FormScreenProps<Draft extends FieldValues, Values> extends FormActionHandlers {
  title: string;
  form: UseFormReturn<Draft, unknown, Values>;
  exit: FormExit;
  /** Adds a delete button to the header. `label` is read by screen readers. */
  deleteAction?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function FormScreen<Draft extends FieldValues, Values>({
  title,
  form,
  exit,
  deleteAction,
  children,
  ...handlers
}: FormScreenProps<Draft, Values>) {
  // A short window has no room for a bottom bar between the focused field and the keyboard.
  const placement = useIsShortWindow() ? 'header' : 'bar';
  const actions = <FormActions placement={placement} {...handlers} />;
  return (
    <Screen hasBottomBar={placement === 'bar'}>
      <ScreenHeader title={title} exit="close">
        {deleteAction && (
          <IconButton icon="trash-can-outline" color="textSecondary" {...deleteAction} />
        )}
        {placement === 'header' && actions}
      </ScreenHeader>
      <FormProvider {...form}>
        <DiscardGuard exit={exit} />
        <DeferredContent>
          <FormBody
            buttons={placement === 'bar' ? actions : undefined}
            contentStyle={styles.fields}
          >
            {children}
          </FormBody>
        </DeferredContent>
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: 14, paddingTop: 4 } });
