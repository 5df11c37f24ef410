import { router } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { Headline } from '../components/common/Headline';
import { Screen } from '../components/common/Screen';
import { ScreenBody, ScreenFooter } from '../components/common/ScreenSections';
import { WrappingRow } from '../components/common/WrappingRow';
import { DrawingLoader } from '../components/drawing/DrawingLoader';
import { PagePreview } from '../components/drawing/PagePreview';
import { PageSkeleton } from '../components/drawing/PageSkeleton';
import { SaveFailureBanner } from '../components/drawing/SaveFailureBanner';
import { ShareSheet } from '../components/drawing/ShareSheet';
import { ROUTES } from '../hooks/navigation';
import { useToday } from '../hooks/useCurrentTime';
import { createThemedStyles } from '../hooks/useTheme';
import { formatFullDate } from '../logic/journal/dates';
import { pageColours, spacing } from '../theme/tokens';
import type { LoadedDrawing } from '../workflows/loadDrawing';

/** The card's largest width relative to the window's height, so that its sentence is visible on short phones. */
const MAX_CARD_WIDTH_RATIO = 0.42;
const MIN_LARGE_SENTENCE_CARD_WIDTH = 300;

function FinishedContent({ loadedDrawing }: { loadedDrawing: LoadedDrawing }) {
  const styles = useStyles();
  const { id, sentence, localDate } = loadedDrawing.drawing;
  const today = useToday();
  const [isShareOpen, setIsShareOpen] = useState(false);
  const maxCardWidth = useWindowDimensions().height * MAX_CARD_WIDTH_RATIO;

  return (
    <Screen sheet={isShareOpen && <ShareSheet loadedDrawing={loadedDrawing} onClosed={() => setIsShareOpen(false)} />}>
      <SaveFailureBanner drawingId={id} />
      <ScreenBody isCentred>
        <Headline text="You made" accentText="this." />
        <Card style={[styles.card, { maxWidth: maxCardWidth }]}>
          <PagePreview loadedDrawing={loadedDrawing} shouldReplay />
          <AppText
            variant={maxCardWidth < MIN_LARGE_SENTENCE_CARD_WIDTH ? 'label' : 'heading'}
            colour="onPastel"
            isCentred
            style={styles.sentence}
          >
            {sentence ?? formatFullDate(localDate, today)}
          </AppText>
        </Card>
      </ScreenBody>
      <ScreenFooter>
        <Button label="Share" icon="share-outline" onPress={() => setIsShareOpen(true)} />
        <WrappingRow>
          <Button label="Gallery" variant="secondary" onPress={() => router.dismissTo(ROUTES.gallery)} />
          <Button label="Home" variant="secondary" onPress={() => router.dismissTo(ROUTES.home)} />
        </WrappingRow>
      </ScreenFooter>
    </Screen>
  );
}

export function FinishedScreen() {
  return (
    <DrawingLoader placeholder={<PageSkeleton isCentred />}>
      {(loadedDrawing) => <FinishedContent loadedDrawing={loadedDrawing} />}
    </DrawingLoader>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: {
    alignSelf: 'center',
    width: '100%',
    marginTop: spacing.sm,
    marginBottom: spacing.xl,
    padding: spacing.md,
    backgroundColor: pageColours.canvasBackground,
    boxShadow: `0 10px 22px ${colours.shadow}`,
    transform: [{ rotate: '-1.5deg' }],
  },
  sentence: { alignSelf: 'center', maxWidth: 340, paddingBottom: spacing.xs },
}));
