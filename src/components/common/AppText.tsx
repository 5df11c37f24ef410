import { Text, type TextProps } from 'react-native';

import { useThemeColours } from '../../hooks/useTheme';
import { maxFontScales, typography, type TextVariant, type ThemeColourName } from '../../theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  colour?: ThemeColourName;
  isCentred?: boolean;
}

export function AppText({ variant = 'body', colour = 'text', isCentred = false, style, ...textProps }: Props) {
  const colours = useThemeColours();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[typography[variant], { color: colours[colour], textAlign: isCentred ? 'center' : 'auto' }, style]}
      {...textProps}
    />
  );
}
