import Ionicons from '@expo/vector-icons/Ionicons';
import Svg, { Path } from 'react-native-svg';

import { useThemeColours } from '../../hooks/useTheme';
import type { ThemeColourName } from '../../theme/tokens';

/** Icons that Ionicons lacks, on a 24-unit grid. */
const CUSTOM_ICONS = {
  eraser: {
    strokePathD:
      'M8.5 20.5 3.6 15.6a1.6 1.6 0 0 1 0-2.3l9.2-9.2a1.6 1.6 0 0 1 2.3 0l5.3 5.3a1.6 1.6 0 0 1 0 2.3l-8.8 8.8zH20.5',
    fillPathD: 'M8 9l6-6 7 7.5-5.7 5.8z',
  },
  numbers: {
    strokePathD:
      'M1.5 9.3 4 7.5v9M8.2 9.4c.5-2.8 4.7-2.4 4.7.3 0 2-2.4 3.9-4.7 6.8h5M17.2 8.3c1.7-1.5 4.8-.9 4.8 1.3 0 1.5-1.2 2.2-2.7 2.2 1.8 0 3 .8 3 2.4 0 2.5-3.5 3-5.3 1.4',
    fillPathD: 'M0 0',
  },
};

export type IconName = keyof typeof Ionicons.glyphMap | keyof typeof CUSTOM_ICONS;

interface Props {
  name: IconName;
  size?: number;
  colour?: ThemeColourName;
}

export function Icon({ name, size = 22, colour = 'text' }: Props) {
  const color = useThemeColours()[colour];
  if (name !== 'eraser' && name !== 'numbers') {
    return <Ionicons aria-hidden name={name} size={size} color={color} />;
  }

  const { strokePathD, fillPathD } = CUSTOM_ICONS[name];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={fillPathD} fill={color} />
      <Path d={strokePathD} fill="none" stroke={color} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}
