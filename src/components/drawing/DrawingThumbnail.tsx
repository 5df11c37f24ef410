import { useDeferredValue } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useLatestProgress, useThumbnail } from '../../hooks/queries/drawingQueries';
import type { DrawingSummary } from '../../types/drawing';
import { Mascot } from '../illustrations/Mascot';
import { ThumbnailSvg } from '../illustrations/ThumbnailSvg';

import { PageFrame } from './PageFrame';

interface Props {
  summary: DrawingSummary;
  style?: StyleProp<ViewStyle>;
}

export function DrawingThumbnail({ summary, style }: Props) {
  const { data: thumbnail, isError } = useThumbnail(summary.id);
  const fills = useLatestProgress(summary.id)?.fillState.fills ?? summary.fills;
  // Deferred, so that a thumbnail beneath the canvas never delays a fill.
  const deferredFills = useDeferredValue(fills);

  return (
    <PageFrame style={style}>
      {thumbnail && <ThumbnailSvg thumbnail={thumbnail} fills={deferredFills} />}
      {isError && (
        <View style={styles.unavailable}>
          <Mascot pose="puzzled" size="100%" />
        </View>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  unavailable: { position: 'absolute', top: '12%', right: '20%', bottom: '28%', left: '20%' },
});
