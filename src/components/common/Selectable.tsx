import { useServices } from '../../hooks/useRuntime';

import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  role: 'checkbox' | 'radio' | 'switch';
  isSelected: boolean;
}

/** A control that exposes its checked state and plays the selection haptic. */
export function Selectable({ isSelected, onPress, ...touchableProps }: Props) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.playSelection();
    onPress();
  }

  return <Touchable aria-checked={isSelected} onPress={handlePress} {...touchableProps} />;
}
