import type { ErrorBoundaryProps } from 'expo-router';

import { ReadErrorState } from '../components/common/MessageState';
import { Screen } from '../components/common/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <ReadErrorState title="Something went wrong" onRetry={() => void retry()} />
    </Screen>
  );
}
