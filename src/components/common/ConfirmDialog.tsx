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
  errorMessage = null,
  onCancel,
  onConfirm,
  children,
}: Props) {
  return (
    <Dialog title={title} message={message} mascotPose="resting" onDismiss={onCancel}>
      {children}
      {errorMessage !== null && <ErrorBanner message={errorMessage} />}
      <Button label={cancelLabel} onPress={onCancel} />
      <TextButton label={confirmLabel} isDestructive isDisabled={isConfirmDisabled} onPress={onConfirm} />
    </Dialog>
  );
}
