import { StyleSheet, View } from 'react-native';

import { NEED_PREVIEWS } from '../../data/needPreviews';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PageFrame } from '../drawing/PageFrame';
import { AnimatedMascot } from '../illustrations/AnimatedMascot';
import { ThumbnailSvg } from '../illustrations/ThumbnailSvg';

export function FirstLaunchInvitation() {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <PageFrame style={[styles.page, styles.outlinedPage]}>
          <ThumbnailSvg thumbnail={NEED_PREVIEWS.connection.thumbnail} />
        </PageFrame>
        <PageFrame style={[styles.page, styles.colouredPage]}>
          <ThumbnailSvg thumbnail={NEED_PREVIEWS.energy.thumbnail} fills={NEED_PREVIEWS.energy.fills} />
        </PageFrame>
        <View style={styles.mascot}>
          <AnimatedMascot pose="painting" size="100%" />
        </View>
      </View>
      <AppText variant="heading" isCentred style={styles.invitation}>
        Name a feeling, and get a&nbsp;picture to colour.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
    width: '100%',
    maxWidth: 440,
  },
  // Yoga applies `aspectRatio` before `maxWidth`, so the container limits the width.
  illustration: { width: '100%', aspectRatio: 1.18 },
  page: { position: 'absolute', width: '49%' },
  outlinedPage: { top: '8%', left: '3%', transform: [{ rotate: '-8deg' }] },
  colouredPage: { top: '3%', right: '4%', transform: [{ rotate: '7deg' }] },
  mascot: { position: 'absolute', bottom: 0, left: '28%', width: '48%', aspectRatio: 1 },
  invitation: { maxWidth: 300 },
});
