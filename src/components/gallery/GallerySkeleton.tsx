import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Skeleton } from '../common/Skeleton';
import { WrappingRow } from '../common/WrappingRow';

const TILE_COUNT = 6;

export function GallerySkeleton() {
  return (
    <View style={styles.container}>
      <Skeleton style={styles.monthTitle} />
      <WrappingRow>
        {range(TILE_COUNT).map((index) => (
          <Skeleton key={index} style={styles.tile} />
        ))}
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  monthTitle: { width: 140, height: 27 },
  tile: { aspectRatio: 1, marginTop: spacing.xl },
});
