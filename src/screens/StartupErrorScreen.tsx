import { Button } from '../components/common/Button';
import { MessageState } from '../components/common/MessageState';
import { Screen } from '../components/common/Screen';
import { NewerDatabaseError } from '../storage/migrations';
import { DiskFullError } from '../types/errors';

interface Props {
  error: unknown;
  onRetry: () => void;
}

function getExplanation(error: unknown): string {
  if (error instanceof NewerDatabaseError) {
    return 'It was saved by a newer version of Tinge. Update the app to open it.';
  }
  return error instanceof DiskFullError ? 'This phone needs a little more free space.' : 'Something got in the way.';
}

export function StartupErrorScreen({ error, onRetry }: Props) {
  return (
    <Screen>
      <MessageState
        mascotPose="puzzled"
        title="Couldn't open your journal"
        message={`${getExplanation(error)} Nothing has been deleted.`}
      >
        <Button label="Retry" icon="refresh" onPress={onRetry} />
      </MessageState>
    </Screen>
  );
}
