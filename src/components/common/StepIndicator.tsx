import { range } from 'es-toolkit';
import { View } from 'react-native';

import { createThemedStyles } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';

interface Props {
  stepCount: number;
  stepIndex: number;
}

export function StepIndicator({ stepCount, stepIndex }: Props) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={`Step ${stepIndex + 1} of ${stepCount}`} style={styles.row}>
      {range(stepCount).map((index) => (
        <View key={index} style={[styles.dot, index === stepIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingVertical: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colours.border },
  currentDot: { width: 24, backgroundColor: colours.accent },
}));
