import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { navigateBack } from '../../hooks/navigation';
import { sizes, spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  backAction?: 'back' | 'close';
  onBack?: () => void;
  children?: ReactNode;
  action?: ReactNode;
}

export function ScreenHeader({ backAction = 'back', onBack = navigateBack, children, action }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {backAction === 'back' ? (
        <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={onBack} />
      ) : (
        <IconButton icon="close" accessibilityLabel="Close" onPress={onBack} />
      )}
      <View style={styles.headerContent}>{children}</View>
      {action}
    </View>
  );
}

export function TabHeader({ title, action }: { title: string; action: ReactNode }) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {action}
    </View>
  );
}

export function ScreenBody({ children, isCentred = false }: { children: ReactNode; isCentred?: boolean }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.body, isCentred && styles.centred]}>
      {children}
    </ScrollView>
  );
}

export function ScreenFooter({ children, hasTabBar = false }: { children: ReactNode; hasTabBar?: boolean }) {
  return <View style={[styles.footer, hasTabBar && styles.footerAboveTabBar]}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget + sizes.buttonEdge,
    paddingHorizontal: spacing.screen,
  },
  headerContent: { flex: 1 },
  tabHeader: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between', rowGap: spacing.xs },
  body: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  centred: { justifyContent: 'center' },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  footerAboveTabBar: { paddingBottom: spacing.lg },
});
