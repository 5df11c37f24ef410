import { StyleSheet } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { radii, spacing } from '../../theme/tokens';
import type { HexColour } from '../../types/palette';

const THUMB_SIZE = 32;

interface Props {
  colour: HexColour;
  /** Called when a drag ends. */
  onChange: (colour: HexColour) => void;
}

export function ColourPicker({ colour, onChange }: Props) {
  return (
    <ColorPicker
      value={colour}
      onCompleteJS={({ hex }) => onChange(hex.toUpperCase())}
      thumbSize={THUMB_SIZE}
      sliderThickness={THUMB_SIZE}
      boundedThumb
      style={styles.picker}
    >
      <Panel1 accessibilityLabel="Shade" style={styles.panel} />
      <HueSlider accessibilityLabel="Hue" style={styles.slider} />
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  panel: { height: 132, borderRadius: radii.iconButton },
  slider: { borderRadius: THUMB_SIZE / 2 },
});
