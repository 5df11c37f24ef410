import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScreenBody, ScreenFooter } from '../common/ScreenSections';

/** The square's largest side relative to the window's height, so that all of it is visible on short phones. */
const MAX_SIDE_RATIO = 0.42;

interface Props {
  headline: ReactNode;
  footer: ReactNode;
  /** The content of the square. */
  children: ReactNode;
}

/** The layout shared by preparing, cropping and converting, so that the square stays in place between them. */
export function PhotoLayout({ headline, footer, children }: Props) {
  const styles = useStyles();
  const maxSide = useWindowDimensions().height * MAX_SIDE_RATIO;

  return (
    <>
      <ScreenBody>
        {headline}
        <View style={styles.centre}>
          <View style={[styles.square, { maxWidth: maxSide }]}>
            <View style={styles.squareContent}>{children}</View>
          </View>
          <View style={styles.notice}>
            <Icon name="lock-closed" size={13} colour="textMuted" />
            <AppText variant="caption" colour="textMuted" style={styles.noticeText}>
              Only the outlines are kept, never the photo.
            </AppText>
          </View>
        </View>
      </ScreenBody>
      <ScreenFooter>{footer}</ScreenFooter>
    </>
  );
}

const useStyles = createThemedStyles((colours) => ({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  square: { width: '100%', padding: sizes.borderWidth, borderRadius: radii.card, backgroundColor: colours.accent },
  squareContent: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.card - sizes.borderWidth,
    backgroundColor: colours.surfaceTint,
  },
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  noticeText: { flexShrink: 1 },
}));
