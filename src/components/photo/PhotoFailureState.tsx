import { isRetryable, type PhotoFailure } from '../../workflows/photo/photoFailure';
import { Button } from '../common/Button';
import { MessageState } from '../common/MessageState';
import { TextButton } from '../common/TextButton';

import { PHOTO_FAILURE_TEXT } from './photoFailureText';
import { PhotoPickerButton } from './PhotoPickerButton';

interface Props {
  failure: PhotoFailure;
  onRetry: () => void;
  /** Absent when the failure came before cropping. */
  onRecrop?: () => void;
}

export function PhotoFailureState({ failure, onRetry, onRecrop }: Props) {
  const canRetry = isRetryable(failure);
  return (
    <MessageState mascotPose={failure === 'no_clear_shapes' ? 'searching' : 'puzzled'} {...PHOTO_FAILURE_TEXT[failure]}>
      {canRetry && <Button label="Retry" icon="refresh" onPress={onRetry} />}
      <PhotoPickerButton label="Choose another" variant={canRetry ? 'secondary' : 'primary'} />
      {onRecrop && <TextButton label="Frame it again" onPress={onRecrop} />}
    </MessageState>
  );
}
