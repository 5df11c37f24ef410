import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import type { Palette } from '../../types/palette';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Selectable } from '../common/Selectable';
import { Touchable } from '../common/Touchable';

import { PaletteStrip } from './PaletteStrip';

interface Props {
  palette: Pick<Palette, 'name' | 'colours'>;
  description?: string;
  isSelected: boolean;
  onSelect: () => void;
  onEdit?: () => void;
}

export function PaletteCard({ palette, description, isSelected, onSelect, onEdit }: Props) {
  return (
    <View>
      <Selectable role="radio" aria-label={palette.name} isSelected={isSelected} onPress={onSelect}>
        <Card isSelected={isSelected} style={styles.card}>
          <View>
            <View style={styles.titleRow}>
              <AppText variant="label" style={styles.name}>
                {palette.name}
              </AppText>
              {isSelected && <Icon name="checkmark-circle" size={18} colour="accent" />}
            </View>
            {description !== undefined && (
              <AppText variant="caption" colour="textMuted">
                {description}
              </AppText>
            )}
          </View>
          <PaletteStrip colours={palette.colours} />
        </Card>
      </Selectable>
      {onEdit && (
        <Touchable aria-label={`Rename or delete ${palette.name}`} onPress={onEdit} style={styles.editButton}>
          <Icon name="ellipsis-horizontal" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: sizes.touchTarget },
  name: { flexShrink: 1 },
  editButton: {
    position: 'absolute',
    top: spacing.xxs,
    right: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
