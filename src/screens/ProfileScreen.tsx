import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { IconButton } from '../components/common/IconButton';
import { ReadErrorState } from '../components/common/MessageState';
import { Screen } from '../components/common/Screen';
import { ScreenBody, TabHeader } from '../components/common/ScreenSections';
import { Skeleton } from '../components/common/Skeleton';
import { WrappingRow } from '../components/common/WrappingRow';
import { ActivityGridCard } from '../components/profile/ActivityGridCard';
import { FeelingSummaryCard } from '../components/profile/FeelingSummaryCard';
import { StreakCard } from '../components/profile/StreakCard';
import { ROUTES } from '../hooks/navigation';
import { useProfileOverview } from '../hooks/queries/journalQueries';
import { useToday } from '../hooks/useCurrentTime';

function ProfileContent() {
  const today = useToday();
  const { data: overview, isError, refetch } = useProfileOverview(today);

  if (isError) {
    return <ReadErrorState title="Couldn't read your check-ins" onRetry={() => void refetch()} />;
  }
  if (!overview) {
    return (
      <ScreenBody>
        <WrappingRow>
          <Skeleton style={styles.streakSkeleton} />
          <Skeleton style={styles.streakSkeleton} />
        </WrappingRow>
        <Skeleton style={styles.cardSkeleton} />
        <Skeleton style={styles.cardSkeleton} />
      </ScreenBody>
    );
  }
  return (
    <ScreenBody>
      <WrappingRow>
        <StreakCard label="Current streak" icon="leaf" dayCount={overview.currentStreak} />
        <StreakCard label="Longest streak" icon="flower" dayCount={overview.longestStreak} />
      </WrappingRow>
      <ActivityGridCard days={overview.activityDays} today={today} />
      <FeelingSummaryCard kindFrequencies={overview.kindFrequencies} />
    </ScreenBody>
  );
}

export function ProfileScreen() {
  return (
    <Screen hasBottomBar>
      <TabHeader
        title="Profile"
        action={
          <IconButton
            icon="settings-outline"
            accessibilityLabel="Settings"
            onPress={() => router.navigate(ROUTES.settings)}
          />
        }
      />
      <ProfileContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  streakSkeleton: { height: 73 },
  cardSkeleton: { height: 262 },
});
