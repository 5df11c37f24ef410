import { StyleSheet, useColorScheme } from 'react-native';

import { darkColours, lightColours, type ThemeColours } from '../theme/tokens';

export function useThemeColours(): ThemeColours {
  return useColorScheme() === 'dark' ? darkColours : lightColours;
}

/** Builds a style sheet once for each theme, and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colours: ThemeColours) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightColours));
  const darkStyles = StyleSheet.create(defineStyles(darkColours));
  return function useStyles() {
    return useThemeColours() === darkColours ? darkStyles : lightStyles;
  };
}
