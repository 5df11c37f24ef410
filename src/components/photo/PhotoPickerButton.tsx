import type { ComponentProps } from 'react';

import { usePhotoPicker } from '../../hooks/photo/usePhotoPicker';
import { useServices } from '../../hooks/useRuntime';
import { reportError } from '../../services/reportError';
import { classifyPhotoError } from '../../workflows/photo/photoFailure';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { TextButton } from '../common/TextButton';

import { PHOTO_FAILURE_TEXT } from './photoFailureText';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress' | 'isBusy'> {
  onPicked?: () => void;
}

export function PhotoPickerButton({ onPicked, ...buttonProps }: Props) {
  const services = useServices();
  const picker = usePhotoPicker();

  function openPicker() {
    picker.mutate(undefined, {
      onSuccess: (outcome) => {
        if (outcome === 'picked') {
          onPicked?.();
        }
      },
    });
  }

  function openSystemSettings() {
    picker.reset();
    services.openSystemSettings().catch(reportError);
  }

  return (
    <>
      <Button {...buttonProps} isBusy={picker.isPending} onPress={openPicker} />
      {picker.data === 'permission_denied' && (
        <Dialog
          title="Tinge can't see your photos"
          message="To choose one, open Settings and allow Tinge to access Photos. Your photos never leave this phone."
          mascotPose="searching"
          onDismiss={picker.reset}
        >
          <Button label="Open Settings" onPress={openSystemSettings} />
          <TextButton label="Not now" onPress={picker.reset} />
        </Dialog>
      )}
      {picker.isError && (
        <Dialog {...PHOTO_FAILURE_TEXT[classifyPhotoError(picker.error)]} mascotPose="puzzled" onDismiss={picker.reset}>
          <Button label="Close" onPress={picker.reset} />
        </Dialog>
      )}
    </>
  );
}
