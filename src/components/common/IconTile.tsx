import { View } from 'react-native';

import { createThemedStyles } from '../../hooks/useTheme';
import { radii, sizes } from '../../theme/tokens';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  isActive?: boolean;
}

export function IconTile({ icon, isActive = false }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isActive && styles.activeTile]}>
      <Icon name={icon} colour={isActive ? 'onAccent' : 'text'} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.iconButton,
    backgroundColor: colours.surfaceTint,
  },
  activeTile: { backgroundColor: colours.accent },
}));
