import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenSections';
import { StepPrompt } from '../components/common/StepPrompt';
import { AnimatedMascot } from '../components/illustrations/AnimatedMascot';
import { PhotoEditor } from '../components/photo/PhotoEditor';
import { PhotoFailureState } from '../components/photo/PhotoFailureState';
import { PhotoLayout } from '../components/photo/PhotoLayout';
import { navigateBack } from '../hooks/navigation';
import { usePhotoPreparation } from '../hooks/photo/usePhotoPreparation';
import { useRuntime } from '../hooks/useRuntime';
import type { ImageFile } from '../services/Services';

import { NotFoundScreen } from './NotFoundScreen';

function PhotoContent({ photo }: { photo: ImageFile }) {
  const { preparation, retryPreparation } = usePhotoPreparation(photo);

  if (preparation === null) {
    return (
      <PhotoLayout
        headline={<StepPrompt text="Opening your" accentText="photo." subtitle="This only takes a moment." />}
        footer={
          <>
            <Button label="Convert" isDisabled onPress={noop} />
            <Button label="Cancel" variant="secondary" onPress={navigateBack} />
          </>
        }
      >
        <AnimatedMascot pose="holding_picture" size={136} />
      </PhotoLayout>
    );
  }
  if (preparation.status === 'failed') {
    return <PhotoFailureState failure={preparation.failure} onRetry={retryPreparation} />;
  }
  return <PhotoEditor workingCopy={preparation.workingCopy} />;
}

export function PhotoScreen() {
  const { pendingInputs } = useRuntime();
  const photo = useStore(pendingInputs, (state) => state.photo);

  useEffect(() => () => pendingInputs.setState({ photo: null }), [pendingInputs]);

  if (photo === null) {
    return <NotFoundScreen />;
  }
  return (
    <Screen>
      <ScreenHeader backAction="close" />
      <PhotoContent key={photo.uri} photo={photo} />
    </Screen>
  );
}
