import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useInvalidateJournal } from '../../hooks/queries/queryClient';
import { useRuntime } from '../../hooks/useRuntime';
import { SAVE_FAILURE_MESSAGES } from '../../logic/saveFailure';
import { spacing } from '../../theme/tokens';
import { isSaveFailure } from '../../workflows/progressStore';
import { ErrorBanner } from '../common/ErrorBanner';

interface Props {
  /** Without it, the banner reports a failure of any drawing. */
  drawingId?: string;
}

/** Renders nothing while all progress is saved. */
export function SaveFailureBanner({ drawingId }: Props) {
  const { progressStore } = useRuntime();
  const invalidateJournal = useInvalidateJournal();
  const failure = useStore(progressStore, ({ entries }) => {
    const relevantEntries = drawingId === undefined ? Object.values(entries) : [entries[drawingId]];
    return relevantEntries.map((entry) => entry?.saveStatus).find(isSaveFailure);
  });

  if (failure === undefined) {
    return null;
  }
  return (
    <ErrorBanner
      message={SAVE_FAILURE_MESSAGES[failure]}
      onRetry={() => void progressStore.getState().retryFailedSaves().then(invalidateJournal)}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm, marginHorizontal: spacing.screen },
});
