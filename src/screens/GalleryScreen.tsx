import { router } from 'expo-router';
import { useState } from 'react';

import { MessageState, ReadErrorState } from '../components/common/MessageState';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/ScreenSections';
import { SaveFailureBanner } from '../components/drawing/SaveFailureBanner';
import { GalleryGrid } from '../components/gallery/GalleryGrid';
import { GallerySkeleton } from '../components/gallery/GallerySkeleton';
import { MonthFilter } from '../components/gallery/MonthFilter';
import { CheckInButton } from '../components/home/CheckInCard';
import { PhotoPickerButton } from '../components/photo/PhotoPickerButton';
import { ROUTES } from '../hooks/navigation';
import { useDrawingMonths, useDrawingSummaries } from '../hooks/queries/journalQueries';
import { useToday } from '../hooks/useCurrentTime';
import type { LocalMonth } from '../types/checkIn';

function GalleryContent() {
  const today = useToday();
  const months = useDrawingMonths();
  const [selectedMonth, setSelectedMonth] = useState<LocalMonth | null>(null);
  const summaries = useDrawingSummaries(selectedMonth);

  // Deleting the last drawing of the selected month removes its chip.
  if (selectedMonth !== null && !months.data?.includes(selectedMonth)) {
    setSelectedMonth(null);
  }

  if (months.isError || summaries.isError) {
    return (
      <ReadErrorState
        title="Couldn't open your gallery"
        onRetry={() => void Promise.all([months.refetch(), summaries.refetch()])}
      />
    );
  }
  if (months.data?.length === 0) {
    return (
      <MessageState mascotPose="holding_picture" title="Your pieces will appear here">
        <CheckInButton />
      </MessageState>
    );
  }
  return (
    <>
      <MonthFilter months={months.data ?? []} selectedMonth={selectedMonth} today={today} onSelect={setSelectedMonth} />
      {summaries.data ? (
        <GalleryGrid
          // Another month or a new first piece starts the list again from the top.
          key={`${selectedMonth}/${summaries.data.pages[0][0]?.id}`}
          pages={summaries.data.pages}
          today={today}
          onEndReached={() => void summaries.fetchNextPage({ cancelRefetch: false })}
        />
      ) : (
        <GallerySkeleton />
      )}
    </>
  );
}

export function GalleryScreen() {
  return (
    <Screen isFullWidth hasBottomBar>
      <TabHeader
        title="Gallery"
        action={
          <PhotoPickerButton
            label="From a photo"
            icon="image-outline"
            variant="secondary"
            isCompact
            onPicked={() => router.navigate(ROUTES.photo)}
          />
        }
      />
      <SaveFailureBanner />
      <GalleryContent />
    </Screen>
  );
}
