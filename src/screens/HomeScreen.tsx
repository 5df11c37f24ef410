import { StyleSheet } from 'react-native';

import { ReadErrorState } from '../components/common/MessageState';
import { Screen } from '../components/common/Screen';
import { ScreenBody, ScreenFooter } from '../components/common/ScreenSections';
import { Skeleton } from '../components/common/Skeleton';
import { SaveFailureBanner } from '../components/drawing/SaveFailureBanner';
import { CheckInButton, CheckInCard } from '../components/home/CheckInCard';
import { FirstLaunchInvitation } from '../components/home/FirstLaunchInvitation';
import { Greeting } from '../components/home/Greeting';
import { MascotMessage } from '../components/home/MascotMessage';
import { PendingCheckInCard } from '../components/home/PendingCheckInCard';
import { RecentDrawingsCard } from '../components/home/RecentDrawingsCard';
import { UnfinishedDrawingCard } from '../components/home/UnfinishedDrawingCard';
import { WeekCard } from '../components/home/WeekCard';
import { useHomeOverview } from '../hooks/queries/journalQueries';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { toLocalDate } from '../logic/journal/dates';

function HomeContent({ now }: { now: Date }) {
  const today = toLocalDate(now);
  const { data: overview, isError, refetch } = useHomeOverview(today);

  if (isError) {
    return <ReadErrorState title="Couldn't read your journal" onRetry={() => void refetch()} />;
  }
  if (!overview) {
    return (
      <ScreenBody>
        <Greeting now={now} />
        <Skeleton style={styles.messageSkeleton} />
        <Skeleton style={styles.cardSkeleton} />
        <Skeleton style={styles.cardSkeleton} />
      </ScreenBody>
    );
  }

  const { pendingCheckIn, unfinishedDrawing, recentDrawings, weekDays } = overview;
  if (!pendingCheckIn && !unfinishedDrawing && recentDrawings.length === 0) {
    return (
      <>
        <ScreenBody>
          <Greeting now={now} />
          <FirstLaunchInvitation />
        </ScreenBody>
        <ScreenFooter hasTabBar>
          <CheckInButton />
        </ScreenFooter>
      </>
    );
  }

  const hasCheckedInToday = weekDays.some((day) => day.localDate === today && day.checkInCount > 0);
  return (
    <ScreenBody>
      <Greeting now={now} />
      <MascotMessage now={now} hasCheckedInToday={hasCheckedInToday} />
      {pendingCheckIn && <PendingCheckInCard key={pendingCheckIn.id} checkIn={pendingCheckIn} today={today} />}
      <CheckInCard />
      {unfinishedDrawing && (
        <UnfinishedDrawingCard key={unfinishedDrawing.id} summary={unfinishedDrawing} today={today} />
      )}
      <WeekCard days={weekDays} today={today} />
      {recentDrawings.length > 0 && <RecentDrawingsCard summaries={recentDrawings} today={today} />}
    </ScreenBody>
  );
}

export function HomeScreen() {
  const now = useCurrentTime();
  return (
    <Screen gradient="soft" hasBottomBar>
      <SaveFailureBanner />
      <HomeContent now={now} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  messageSkeleton: { height: 118 },
  cardSkeleton: { height: 152 },
});
