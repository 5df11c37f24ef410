import { GeneratingIndicator } from '../components/check-in/GeneratingIndicator';
import { Button } from '../components/common/Button';
import { Headline } from '../components/common/Headline';
import { MessageState } from '../components/common/MessageState';
import { Screen } from '../components/common/Screen';
import { ScreenBody, ScreenHeader } from '../components/common/ScreenSections';
import { NEED_LABELS } from '../data/needs';
import { useDrawingGeneration } from '../hooks/useDrawingGeneration';
import { SAVE_FAILURE_MESSAGES } from '../logic/saveFailure';
import { DiskFullError } from '../types/errors';

const DISK_FULL_TEXT = {
  title: SAVE_FAILURE_MESSAGES.disk_full,
  message: 'Free up a little room on this phone. Your answers will wait while Tinge is open.',
};
const FAILURE_TEXT = { title: "Couldn't draw this one — try again", message: 'Your answers are still here.' };

export function GeneratingScreen() {
  const { need, error, retryGeneration } = useDrawingGeneration();

  if (error) {
    return (
      <Screen gradient="glow">
        <ScreenHeader backAction="close" />
        <MessageState mascotPose="puzzled" {...(error instanceof DiskFullError ? DISK_FULL_TEXT : FAILURE_TEXT)}>
          <Button label="Retry" icon="refresh" onPress={retryGeneration} />
        </MessageState>
      </Screen>
    );
  }

  const subject = need ? NEED_LABELS[need].toLowerCase() : 'picture';
  return (
    <Screen gradient="glow">
      <ScreenBody isCentred>
        <GeneratingIndicator />
        <Headline text="Drawing your" accentText={`${subject}.`} subtitle="Take one slow breath." />
      </ScreenBody>
    </Screen>
  );
}
