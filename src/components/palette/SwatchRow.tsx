import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { createThemedStyles } from '../../hooks/useTheme';
import { getColourName } from '../../logic/colour/colourName';
import { getLegibleTextColour } from '../../logic/colour/textColour';
import { getSwatchNumber } from '../../logic/drawing/numberedMode';
import { radii, sizes } from '../../theme/tokens';
import type { HexColour } from '../../types/palette';
import { AppText } from '../common/AppText';
import { Selectable } from '../common/Selectable';

const SWATCH_DIAMETER = 38;
const RING_DIAMETER = 48;

interface Props {
  colours: HexColour[];
  selectedIndex: number | null;
  isNumbered: boolean;
  onSelect: (index: number) => void;
}

export function SwatchRow({ colours, selectedIndex, isNumbered, onSelect }: Props) {
  const styles = useStyles();
  const hasTwoRows = useIsNarrowWindow();

  return (
    <View
      role="radiogroup"
      aria-label="Colours"
      style={[styles.container, hasTwoRows ? styles.twoRows : styles.singleRow]}
    >
      {colours.map((colour, index) => {
        const isSelected = index === selectedIndex;
        const textColour = getLegibleTextColour(colour);
        return (
          <Selectable
            key={index}
            role="radio"
            aria-label={`Colour ${getSwatchNumber(index)}, ${getColourName(colour)}`}
            isSelected={isSelected}
            onPress={() => onSelect(index)}
            style={[styles.target, hasTwoRows ? styles.twoRowTarget : styles.singleRowTarget]}
          >
            {isSelected && <View style={styles.ring} />}
            <View style={[styles.swatch, { backgroundColor: colour }]}>
              {isNumbered && (
                <AppText variant="numeral" style={{ color: textColour }}>
                  {getSwatchNumber(index)}
                </AppText>
              )}
              {!isNumbered && isSelected && <Ionicons aria-hidden name="checkmark" size={20} color={textColour} />}
            </View>
          </Selectable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  container: { flexDirection: 'row', alignSelf: 'center', width: '100%' },
  singleRow: { minWidth: sizes.minRegularWidth },
  twoRows: { flexWrap: 'wrap' },
  target: { alignItems: 'center', justifyContent: 'center', height: RING_DIAMETER },
  singleRowTarget: { flex: 1 },
  twoRowTarget: { width: '25%' },
  ring: {
    position: 'absolute',
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    borderWidth: 2.5,
    borderColor: colours.text,
    borderRadius: radii.pill,
  },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SWATCH_DIAMETER,
    height: SWATCH_DIAMETER,
    borderWidth: 1,
    borderColor: colours.swatchBorder,
    borderRadius: radii.pill,
  },
}));
