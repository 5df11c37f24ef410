import { View } from 'react-native';

import { createThemedStyles } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { Selectable } from './Selectable';

interface Segment {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

interface Props {
  segments: Segment[];
}

export function SegmentedControl({ segments }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {segments.map(({ label, isSelected, onSelect }) => (
        <Selectable
          key={label}
          role="radio"
          aria-label={label}
          isSelected={isSelected}
          onPress={onSelect}
          style={[styles.segment, isSelected && styles.selectedSegment]}
        >
          <AppText variant="label" colour={isSelected ? 'accent' : 'textMuted'} isCentred>
            {label}
          </AppText>
        </Selectable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colours.surfaceTint,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: '45%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  selectedSegment: { backgroundColor: colours.surface },
}));
