import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import type { HexColour } from '../../types/palette';

interface Props {
  colours: HexColour[];
}

export function PaletteStrip({ colours }: Props) {
  return (
    <View style={styles.strip}>
      {colours.map((colour, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: colour }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', height: spacing.xl, overflow: 'hidden', borderRadius: spacing.sm },
  segment: { flex: 1 },
});
