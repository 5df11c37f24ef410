import { useState } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useColouringHint } from '../../../hooks/colouring/useColouringHint';
import { createThemedStyles } from '../../../hooks/useTheme';
import type { ViewportProps } from '../../../hooks/useViewport';
import { getContentBounds, INITIAL_VIEWPORT } from '../../../logic/viewport/viewport';
import { durationsMs, radii, sizes, spacing } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';

const ZOOMED_VIEWPORT = { ...INITIAL_VIEWPORT, zoom: 2.5 };

interface Props extends ViewportProps {
  hasFilledRegion: boolean;
}

/** The first-use hint and the zoom button, which float over the lower edge of the canvas. */
export function CanvasOverlay({ viewport, layout, hasFilledRegion }: Props) {
  const styles = useStyles();
  const isHintVisible = useColouringHint(hasFilledRegion);
  const [isZoomed, setIsZoomed] = useState(false);
  const hasSpaceBelowPage = getContentBounds(INITIAL_VIEWPORT, layout).y >= sizes.touchTarget;

  useAnimatedReaction(
    () => viewport.get().zoom > 1,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setIsZoomed, current);
      }
    },
  );

  function toggleZoom() {
    viewport.set(withTiming({ ...(isZoomed ? INITIAL_VIEWPORT : ZOOMED_VIEWPORT) }, { duration: durationsMs.slide }));
  }

  return (
    <View style={styles.row}>
      {isHintVisible && !isZoomed && (
        <View style={styles.hint}>
          <Icon name="color-fill-outline" colour="accent" />
          <AppText variant="compact" style={styles.hintText}>
            Tap a shape to fill it.{'\n'}Pinch to look closer.
          </AppText>
        </View>
      )}
      <Touchable aria-label={isZoomed ? 'Fit' : 'Zoom'} onPress={toggleZoom} style={styles.zoomButton}>
        <Icon name={isZoomed ? 'contract' : 'expand'} size={18} />
        {(isZoomed || hasSpaceBelowPage) && <AppText variant="chip">{isZoomed ? 'Fit' : 'Zoom'}</AppText>}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  hint: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.iconButton,
    backgroundColor: colours.surfaceTint,
    pointerEvents: 'none',
  },
  hintText: { flexShrink: 1 },
  zoomButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginLeft: 'auto',
    paddingHorizontal: spacing.md,
    borderWidth: sizes.thinBorderWidth,
    borderColor: colours.border,
    borderRadius: radii.pill,
    backgroundColor: colours.surface,
  },
}));
