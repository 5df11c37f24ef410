import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Selectable } from './Selectable';

const TICK_SIZE = 14;
const SELECTED_PADDING = spacing.xs;
/** Reserves the tick's width, so that selecting a chip never moves its neighbours. */
const UNSELECTED_PADDING = SELECTED_PADDING + (TICK_SIZE + spacing.xxs) / 2;

interface Props {
  label: string;
  isSelected: boolean;
  /** A pastel colour that fills the chip while it is selected. */
  selectedColour: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, isSelected, selectedColour, onPress, style }: Props) {
  const styles = useStyles();
  return (
    <Selectable
      role="checkbox"
      aria-label={label}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && [styles.selectedChip, { backgroundColor: selectedColour }], style]}
    >
      {isSelected && <Icon name="checkmark-sharp" size={TICK_SIZE} colour="onPastel" />}
      <AppText variant="chip" colour={isSelected ? 'onPastel' : 'text'}>
        {label}
      </AppText>
    </Selectable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: UNSELECTED_PADDING,
    borderWidth: sizes.thinBorderWidth,
    borderColor: colours.border,
    borderRadius: radii.pill,
    backgroundColor: colours.surface,
  },
  selectedChip: { paddingHorizontal: SELECTED_PADDING, borderColor: colours.onPastel },
}));
