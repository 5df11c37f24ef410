import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../hooks/useTheme';
import { radii } from '../../theme/tokens';

interface Props {
  style: StyleProp<ViewStyle>;
}

/** Occupies the space of content that is loading. */
export function Skeleton({ style }: Props) {
  const styles = useStyles();
  return <View accessible role="progressbar" aria-label="Loading" style={[styles.block, style]} />;
}

const useStyles = createThemedStyles((colours) => ({
  block: { borderRadius: radii.card, backgroundColor: colours.surfaceTint },
}));
