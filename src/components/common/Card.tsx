import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme/tokens';

interface Props extends ViewProps {
  isTinted?: boolean;
  isSelected?: boolean;
}

export function Card({ isTinted = false, isSelected = false, style, ...viewProps }: Props) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, (isTinted || isSelected) && styles.tinted, isSelected && styles.selected, style]}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: sizes.borderWidth,
    borderColor: colours.border,
    borderRadius: radii.card,
    backgroundColor: colours.surface,
  },
  tinted: { backgroundColor: colours.surfaceTint },
  selected: { borderColor: colours.accent },
}));
