import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, useThemeColours } from '../../hooks/useTheme';
import { countCharacters, limitEdit } from '../../logic/textLength';
import { maxFontScales, radii, sizes, spacing, typography } from '../../theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** Android shows only `numberOfLines` lines, one by default, whatever the height of the input. */
const EXPANDED_LINE_COUNT = 3;
const EXPANDED_HEIGHT = 90;

interface Props extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'autoCapitalize' | 'autoCorrect' | 'multiline' | 'onSubmitEditing'
> {
  accessibilityLabel: string;
  value: string;
  onChange: (text: string) => void;
  icon?: IconName;
  /** In characters as a person counts them; `TextInput.maxLength` counts UTF-16 units and can split an emoji. */
  maxLength?: number;
}

export function TextField({ accessibilityLabel, value, onChange, icon, maxLength, ...inputProps }: Props) {
  const styles = useStyles();
  const colours = useThemeColours();
  const [isFocused, setIsFocused] = useState(false);
  const isExpanded = inputProps.multiline && value !== '';

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      {icon && (
        <View style={styles.accessory}>
          <Icon name={icon} size={20} />
        </View>
      )}
      <TextInput
        aria-label={accessibilityLabel}
        value={value}
        onChangeText={(text) => onChange(maxLength === undefined ? text : limitEdit(value, text, maxLength))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        numberOfLines={isExpanded ? EXPANDED_LINE_COUNT : 1}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        maxFontSizeMultiplier={maxFontScales.input}
        placeholderTextColor={colours.textMuted}
        cursorColor={colours.accent}
        style={[styles.input, isExpanded && styles.expandedInput]}
        {...inputProps}
      />
      {maxLength !== undefined && (
        <View style={styles.accessory}>
          <AppText variant="compact" colour="textMuted">
            {countCharacters(value)}/{maxLength}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: sizes.borderWidth,
    borderColor: colours.border,
    borderRadius: radii.iconButton,
    backgroundColor: colours.surface,
  },
  focusedField: { borderColor: colours.accent },
  accessory: { justifyContent: 'center', height: sizes.touchTarget },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingTop: (sizes.touchTarget - typography.input.lineHeight) / 2,
    paddingBottom: (sizes.touchTarget - typography.input.lineHeight) / 2,
    color: colours.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  expandedInput: { height: EXPANDED_HEIGHT },
}));
