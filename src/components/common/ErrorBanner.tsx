import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

interface Props {
  message: string;
  onRetry?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ErrorBanner({ message, onRetry, style }: Props) {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View role="alert" style={[styles.banner, style]}>
      <Icon name="alert-circle" colour="danger" />
      <AppText variant="chip" style={styles.message}>
        {message}
      </AppText>
      {onRetry && <TextButton label="Retry" onPress={onRetry} />}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: sizes.thinBorderWidth,
    borderColor: colours.danger,
    borderRadius: radii.iconButton,
    backgroundColor: colours.surface,
  },
  message: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
}));
