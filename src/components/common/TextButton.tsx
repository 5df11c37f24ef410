import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function TextButton({ label, onPress, isDestructive = false, isDisabled = false }: Props) {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <AppText variant="label" colour={isDestructive ? 'danger' : 'accent'} isCentred>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
});
