import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColouringCanvas } from '../components/colouring/canvas/ColouringCanvas';
import { SaveStatusLabel } from '../components/colouring/SaveStatusLabel';
import { Toolbar } from '../components/colouring/Toolbar';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenSections';
import { DrawingLoader } from '../components/drawing/DrawingLoader';
import { PageSkeleton } from '../components/drawing/PageSkeleton';
import { SaveFailureBanner } from '../components/drawing/SaveFailureBanner';
import { PaletteSheet } from '../components/palette/PaletteSheet';
import { useColouring } from '../hooks/colouring/useColouring';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { getDrawingTitle } from '../logic/drawing/descriptions';
import { spacing } from '../theme/tokens';
import type { LoadedDrawing } from '../workflows/loadDrawing';

function ColouringContent({ loadedDrawing }: { loadedDrawing: LoadedDrawing }) {
  const { drawing } = loadedDrawing;
  const { isNew } = useLocalSearchParams<{ isNew?: string }>();
  const colouring = useColouring(loadedDrawing);
  const [canvasSize, handleCanvasLayout] = useMeasuredSize();
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);

  return (
    <Screen
      isFullWidth
      hasBottomBar
      sheet={
        isPaletteOpen && (
          <PaletteSheet drawing={drawing} colouring={colouring} onClosed={() => setIsPaletteOpen(false)} />
        )
      }
    >
      <ScreenHeader action={<Button label="Done" isCompact onPress={colouring.finishDrawing} />}>
        <AppText role="heading" variant="label" numberOfLines={1}>
          {getDrawingTitle(drawing)}
        </AppText>
        <SaveStatusLabel drawingId={drawing.id} />
      </ScreenHeader>
      <SaveFailureBanner drawingId={drawing.id} />
      <View onLayout={handleCanvasLayout} style={styles.canvasArea}>
        {canvasSize && (
          <ColouringCanvas
            size={canvasSize}
            loadedDrawing={loadedDrawing}
            colouring={colouring}
            shouldRevealLines={isNew === 'true'}
          />
        )}
      </View>
      <Toolbar colouring={colouring} onOpenPalette={() => setIsPaletteOpen(true)} />
    </Screen>
  );
}

export function ColouringScreen() {
  return (
    <DrawingLoader placeholder={<PageSkeleton isCentred />}>
      {(loadedDrawing) => <ColouringContent loadedDrawing={loadedDrawing} />}
    </DrawingLoader>
  );
}

const styles = StyleSheet.create({
  canvasArea: { flex: 1, marginHorizontal: spacing.md, marginTop: spacing.sm, marginBottom: spacing.md },
});
