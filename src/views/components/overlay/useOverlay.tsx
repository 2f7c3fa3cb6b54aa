import { useContext, useMemo } from 'react';
import { Button, type ButtonVariant } from '../Button';
import { BottomSheet } from './BottomSheet';
import { Dialog } from './Dialog';
import { MenuItem, type MenuItemContent } from './MenuItem';
import { NameDialog, type NameDialogOptions } from './NameDialog';
import { OverlayContext, type ShowOverlay } from './OverlayProvider';

export interface MenuOption<Value> extends MenuItemContent {
  value: Value;
}

interface MenuOptions<Value> {
  title: string;
  message?: string;
  options: readonly MenuOption<Value>[];
  /** Makes the menu a picker, with a tick beside this value. */
  selectedValue?: Value;
}

interface DialogOptions<Value> {
  title: string;
  message: string;
  choices?: readonly { value: Value; label: string; variant?: ButtonVariant }[];
  dismissLabel?: string;
}

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
}

/** Each function that resolves with a value resolves with null when the user dismisses it. */
export interface OverlayActions {
  showOverlay: ShowOverlay;
  showMenu<Value>(options: MenuOptions<Value>): Promise<Value | null>;
  /** Runs the value of the chosen option once the menu has closed. */
  showActionMenu(options: MenuOptions<() => void>): Promise<void>;
  showDialog<Value>(options: DialogOptions<Value>): Promise<Value | null>;
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
  requestName(options: NameDialogOptions): Promise<string | null>;
}

function createOverlayActions(showOverlay: ShowOverlay): OverlayActions {
  function showMenu<Value>({ title, message, options, selectedValue }: MenuOptions<Value>) {
    return showOverlay<Value>(close => (
      <BottomSheet title={title} message={message} onDismiss={() => close(null)}>
        {options.map(({ value, ...content }, index) => (
          <MenuItem
            key={index}
            {...content}
            isSelected={selectedValue === undefined ? undefined : value === selectedValue}
            onPress={() => close(value)}
          />
        ))}
      </BottomSheet>
    ));
  }

  async function showActionMenu(options: MenuOptions<() => void>) {
    const runAction = await showMenu(options);
    runAction?.();
  }

  function showDialog<Value>({ title, message, choices = [], dismissLabel }: DialogOptions<Value>) {
    return showOverlay<Value>(close => (
      <Dialog title={title} message={message} onDismiss={() => close(null)}>
        {choices.map(({ value, label, variant }) => (
          <Button key={label} label={label} variant={variant} onPress={() => close(value)} />
        ))}
        <Button
          label={dismissLabel ?? (choices.length > 0 ? 'Cancel' : 'OK')}
          variant="secondary"
          onPress={() => close(null)}
        />
      </Dialog>
    ));
  }

  async function requestConfirmation({
    confirmLabel,
    isDestructive,
    ...options
  }: ConfirmationOptions) {
    const variant = isDestructive ? 'destructive' : 'primary';
    const choices = [{ value: true, label: confirmLabel, variant }] as const;
    return (await showDialog({ ...options, choices })) ?? false;
  }

  function requestName(options: NameDialogOptions) {
    return showOverlay<string>(close => <NameDialog {...options} onClose={close} />);
  }

  return { showOverlay, showMenu, showActionMenu, showDialog, requestConfirmation, requestName };
}

export function useOverlay(): OverlayActions {
  const showOverlay = useContext(OverlayContext);
  if (showOverlay === null) throw new Error('useOverlay requires an OverlayProvider ancestor');
  return useMemo(() => createOverlayActions(showOverlay), [showOverlay]);
}
