import { ActivityIndicator, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useThemeColours } from '../../hooks/useTheme';
import { opacities, radii, sizes, spacing, type ThemeColourName } from '../../theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Variant = 'primary' | 'secondary';

const VARIANT_COLOURS: Record<Variant, Record<'face' | 'border' | 'edge' | 'label', ThemeColourName>> = {
  primary: { face: 'accent', border: 'accent', edge: 'accentShadow', label: 'onAccent' },
  secondary: { face: 'surface', border: 'border', edge: 'border', label: 'accent' },
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = 'primary', icon, isCompact, isDisabled, isBusy, style }: Props) {
  const colours = useThemeColours();
  const colourNames = VARIANT_COLOURS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      // Android otherwise applies the opacity to each layer, and the edge shows through the face.
      needsOffscreenAlphaCompositing={isDisabled}
      style={[styles.container, isDisabled && styles.disabled, style]}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: colours[colourNames.edge] }]} />
          <View
            style={[
              styles.face,
              isCompact && styles.compactFace,
              pressed && styles.pressedFace,
              { backgroundColor: colours[colourNames.face], borderColor: colours[colourNames.border] },
            ]}
          >
            {isBusy && <ActivityIndicator aria-hidden color={colours[colourNames.label]} />}
            {icon && !isBusy && <Icon name={icon} size={20} colour={colourNames.label} />}
            <AppText variant="label" colour={colourNames.label} isCentred style={styles.label}>
              {label}
            </AppText>
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: sizes.buttonEdge, maxWidth: '100%' },
  disabled: { opacity: opacities.disabled },
  edge: { position: 'absolute', top: sizes.buttonEdge, right: 0, bottom: 0, left: 0, borderRadius: radii.sheet },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.buttonHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: sizes.borderWidth,
    borderRadius: radii.sheet,
  },
  compactFace: { minWidth: 74, minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  pressedFace: { transform: [{ translateY: sizes.buttonEdge }] },
  label: { flexShrink: 1 },
});
