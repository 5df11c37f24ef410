import { StyleSheet } from 'react-native';

import { ScreenBody } from '../common/ScreenSections';
import { Skeleton } from '../common/Skeleton';

interface Props {
  isCentred?: boolean;
}

export function PageSkeleton({ isCentred = false }: Props) {
  return (
    <ScreenBody isCentred={isCentred}>
      <Skeleton style={styles.page} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  // The margin stands for the toolbar or buttons beneath the loaded page.
  page: { aspectRatio: 1, marginBottom: 136 },
});
