import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
}

export function IconButton({ icon, accessibilityLabel, onPress }: Props) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress}>
      <IconTile icon={icon} />
    </Touchable>
  );
}
