import { router } from 'expo-router';
import { useState } from 'react';

import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenBody, ScreenFooter, ScreenHeader } from '../components/common/ScreenSections';
import { WrappingRow } from '../components/common/WrappingRow';
import { DeleteDrawingDialog } from '../components/drawing/DeleteDrawingDialog';
import { DrawingLoader } from '../components/drawing/DrawingLoader';
import { OriginCard } from '../components/drawing/OriginCard';
import { PagePreview } from '../components/drawing/PagePreview';
import { PageSkeleton } from '../components/drawing/PageSkeleton';
import { SaveFailureBanner } from '../components/drawing/SaveFailureBanner';
import { ShareSheet } from '../components/drawing/ShareSheet';
import { getDrawingRoute } from '../hooks/navigation';
import { useToday } from '../hooks/useCurrentTime';
import { useServices } from '../hooks/useRuntime';
import { formatFullDate, formatTime } from '../logic/journal/dates';
import type { LoadedDrawing } from '../workflows/loadDrawing';

function DetailContent({ loadedDrawing }: { loadedDrawing: LoadedDrawing }) {
  const { drawing } = loadedDrawing;
  const today = useToday();
  const { uses24HourClock } = useServices().getCalendarPreferences();
  const [overlay, setOverlay] = useState<'share' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);

  return (
    <Screen sheet={overlay === 'share' && <ShareSheet loadedDrawing={loadedDrawing} onClosed={closeOverlay} />}>
      <ScreenHeader
        action={<IconButton icon="trash-outline" accessibilityLabel="Delete" onPress={() => setOverlay('delete')} />}
      >
        <AppText role="heading" variant="label">
          {formatFullDate(drawing.localDate, today)}
        </AppText>
        <AppText variant="caption" colour="textMuted">
          {formatTime(drawing.createdAt, uses24HourClock)}
        </AppText>
      </ScreenHeader>
      <SaveFailureBanner drawingId={drawing.id} />
      <ScreenBody>
        <PagePreview loadedDrawing={loadedDrawing} />
        {drawing.sentence !== null && (
          <AppText variant="label" isCentred>
            {drawing.sentence}
          </AppText>
        )}
        <OriginCard checkIn={drawing.checkIn} />
      </ScreenBody>
      <ScreenFooter>
        <WrappingRow>
          <Button label="Share" icon="share-outline" variant="secondary" onPress={() => setOverlay('share')} />
          <Button
            label="Reopen"
            icon="brush"
            onPress={() => router.navigate(getDrawingRoute('colouring', drawing.id))}
          />
        </WrappingRow>
      </ScreenFooter>
      {overlay === 'delete' && (
        <DeleteDrawingDialog drawingId={drawing.id} isFromPhoto={drawing.source === 'photo'} onClose={closeOverlay} />
      )}
    </Screen>
  );
}

export function DetailScreen() {
  return (
    <DrawingLoader placeholder={<PageSkeleton />}>
      {(loadedDrawing) => <DetailContent loadedDrawing={loadedDrawing} />}
    </DrawingLoader>
  );
}
