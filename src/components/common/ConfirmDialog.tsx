import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorBanner } from './ErrorBanner';
import { TextButton } from './TextButton';

interface Props {
  title: string;
  message: string;
  cancelLabel: string;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  /** The action has started and can no longer be cancelled. */
  isBusy?: boolean;
  errorMessage?: string | null;
  onCancel: () => void;
  onConfirm: () => void;
  children?: ReactNode;
}

/** Asks before a destructive action. Cancelling is the main button. */
export function ConfirmDialog({
  title,
  message,
  cancelLabel,
  confirmLabel,
  isConfirmDisabled,
  isBusy = false,
  errorMessage = null,
  onCancel,
  onConfirm,
  children,
}: Props) {
  return (
    <Dialog title={title} message={message} mascotPose="resting" onDismiss={isBusy ? noop : onCancel}>
      {children}
      {errorMessage !== null && <ErrorBanner message={errorMessage} />}
      <Button label={cancelLabel} isDisabled={isBusy} onPress={onCancel} />
      <TextButton label={confirmLabel} isDestructive isDisabled={isBusy || isConfirmDisabled} onPress={onConfirm} />
    </Dialog>
  );
}
