import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useThemeColours } from '../../hooks/useTheme';
import { sizes, spacing } from '../../theme/tokens';

interface Props {
  children: ReactNode;
  gradient?: 'soft' | 'glow';
  /** A tab bar or toolbar, which provides the bottom inset itself. */
  hasBottomBar?: boolean;
  isFullWidth?: boolean;
  avoidsKeyboard?: boolean;
  /** Covers the screen, and hides `children` from screen readers. */
  sheet?: ReactNode;
}

export function Screen({
  children,
  gradient,
  hasBottomBar = false,
  isFullWidth = false,
  avoidsKeyboard = false,
  sheet,
}: Props) {
  const styles = useStyles();
  const { background, gradientEnd, gradientGlow } = useThemeColours();
  const insets = useSafeAreaInsets();
  const bottomPadding = hasBottomBar ? 0 : Math.max(insets.bottom, spacing.md);

  return (
    <View style={styles.root}>
      {gradient && (
        <LinearGradient
          colors={gradient === 'glow' ? [background, gradientEnd, gradientGlow] : [background, gradientEnd]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <KeyboardAvoidingView
        enabled={avoidsKeyboard}
        behavior="padding"
        keyboardVerticalOffset={spacing.md - bottomPadding}
        style={styles.fill}
      >
        <View
          aria-hidden={Boolean(sheet)}
          // If this view were flattened, changing `aria-hidden` would detach and reattach every native child.
          collapsable={false}
          style={[
            styles.fill,
            !isFullWidth && styles.column,
            { paddingTop: insets.top + spacing.sm, paddingBottom: bottomPadding },
            { paddingLeft: insets.left, paddingRight: insets.right },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
      {sheet}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colours.background },
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
}));
