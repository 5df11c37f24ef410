import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Colouring } from '../../hooks/colouring/useColouring';
import { createThemedStyles } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { SwatchRow } from '../palette/SwatchRow';

interface ToolButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
  /** Makes the button a switch. */
  isOn?: boolean;
}

function ToolButton({ label, icon, onPress, isDisabled, isOn }: ToolButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.tool}
    >
      <IconTile icon={icon} isActive={isOn} />
      <AppText variant="compact" colour={isOn ? 'accent' : 'textMuted'}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface Props {
  colouring: Colouring;
  onOpenPalette: () => void;
}

export function Toolbar({ colouring, onOpenPalette }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.toolbar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View style={styles.tools}>
        <ToolButton label="Undo" icon="arrow-undo" isDisabled={!colouring.canUndo} onPress={colouring.undoLastFill} />
        <ToolButton label="Redo" icon="arrow-redo" isDisabled={!colouring.canRedo} onPress={colouring.redoLastFill} />
        <ToolButton label="Eraser" icon="eraser" isOn={colouring.isErasing} onPress={colouring.toggleEraser} />
        <ToolButton label="Palette" icon="color-palette" onPress={onOpenPalette} />
        <ToolButton label="Numbers" icon="numbers" isOn={colouring.isNumbered} onPress={colouring.toggleNumberedMode} />
      </View>
      <SwatchRow
        colours={colouring.colours}
        selectedIndex={colouring.isErasing ? null : colouring.swatchIndex}
        isNumbered={colouring.isNumbered}
        onSelect={colouring.selectSwatch}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  toolbar: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colours.surface,
    boxShadow: `0 0 0 ${sizes.borderWidth}px ${colours.border}`,
  },
  tools: { flexDirection: 'row' },
  tool: { flex: 1, alignItems: 'center', gap: spacing.xxs },
}));
