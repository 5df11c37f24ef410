import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePhotoConversion } from '../../hooks/photo/usePhotoConversion';
import type { ImageFile } from '../../services/Services';
import { sizes } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { StepPrompt } from '../common/StepPrompt';

import { CropView, type CropHandle } from './CropView';
import { PhotoFailureState } from './PhotoFailureState';
import { PhotoLayout } from './PhotoLayout';
import { PhotoPickerButton } from './PhotoPickerButton';

const CROP_PROMPT = { text: 'Frame your', accentText: 'photo.', subtitle: 'Drag and pinch. Close-ups work best.' };
const CONVERSION_PROMPT = { text: 'Finding the', accentText: 'shapes.', subtitle: 'This only takes a moment.' };

interface Props {
  workingCopy: ImageFile;
}

export function PhotoEditor({ workingCopy }: Props) {
  const cropRef = useRef<CropHandle>(null);
  const { conversion, convertCrop, resetConversion } = usePhotoConversion(workingCopy);
  const isConverting = conversion.status === 'converting';

  function startConversion() {
    if (cropRef.current) {
      void convertCrop(cropRef.current.getCrop());
    }
  }

  const footer = isConverting ? (
    <>
      <View style={styles.progress}>
        <ProgressBar fraction={conversion.progressFraction} accessibilityLabel="Converting your photo" />
      </View>
      <Button label="Cancel" variant="secondary" onPress={resetConversion} />
    </>
  ) : (
    <>
      <Button label="Convert" onPress={startConversion} />
      <PhotoPickerButton label="Choose another" variant="secondary" />
    </>
  );

  return (
    <>
      {conversion.status === 'failed' && (
        <PhotoFailureState failure={conversion.failure} onRetry={startConversion} onRecrop={resetConversion} />
      )}
      {/* Hidden rather than unmounted after a failure, which keeps the crop. */}
      <View style={[styles.editor, conversion.status === 'failed' && styles.hidden]}>
        <PhotoLayout headline={<StepPrompt {...(isConverting ? CONVERSION_PROMPT : CROP_PROMPT)} />} footer={footer}>
          <CropView ref={cropRef} image={workingCopy} isLocked={isConverting} />
        </PhotoLayout>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  hidden: { display: 'none' },
  progress: { justifyContent: 'center', height: sizes.buttonHeight + sizes.buttonEdge },
});
