import { FlatList, View } from 'react-native';

import { createThemedStyles } from '../../hooks/useTheme';
import { formatFullMonth, formatShortMonth } from '../../logic/journal/dates';
import { radii, sizes, spacing } from '../../theme/tokens';
import type { LocalDate, LocalMonth } from '../../types/checkIn';
import { AppText } from '../common/AppText';
import { Selectable } from '../common/Selectable';

interface Props {
  months: LocalMonth[];
  /** Null selects every month. */
  selectedMonth: LocalMonth | null;
  today: LocalDate;
  onSelect: (month: LocalMonth | null) => void;
}

export function MonthFilter({ months, selectedMonth, today, onSelect }: Props) {
  const styles = useStyles();

  function renderChip(month: LocalMonth | null) {
    const isSelected = month === selectedMonth;
    return (
      <Selectable
        role="radio"
        aria-label={month ? formatFullMonth(month) : 'All'}
        isSelected={isSelected}
        onPress={() => onSelect(month)}
        style={[styles.chip, isSelected && styles.selectedChip]}
      >
        <AppText variant="chip" colour={isSelected ? 'onAccent' : 'text'}>
          {month ? formatShortMonth(month, today) : 'All'}
        </AppText>
      </Selectable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Month">
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={[null, ...months].map((month) => ({ key: month ?? 'all', month }))}
        renderItem={({ item }) => renderChip(item.month)}
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  list: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: spacing.sm },
  chip: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: sizes.thinBorderWidth,
    borderColor: colours.border,
    borderRadius: radii.pill,
    backgroundColor: colours.surface,
  },
  selectedChip: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
