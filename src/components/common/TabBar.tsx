import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, View } from 'react-native';

import { createThemedStyles } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TABS = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'gallery', label: 'Gallery', icon: 'images' },
  { routeName: 'profile', label: 'Profile', icon: 'person' },
] as const;

/** iOS has no accessibility trait for `tab`, so VoiceOver would announce no role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index].name === routeName;
          return (
            <Touchable
              key={routeName}
              role={TAB_ROLE}
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={isSelected ? icon : `${icon}-outline`} colour={isSelected ? 'onAccent' : 'textMuted'} />
              </View>
              <AppText variant="compact" colour={isSelected ? 'accent' : 'textMuted'}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  bar: { borderTopWidth: sizes.borderWidth, borderColor: colours.border, backgroundColor: colours.surface },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 32,
    borderRadius: radii.iconButton,
    backgroundColor: colours.surface,
  },
  selectedIndicator: { backgroundColor: colours.accent },
}));
