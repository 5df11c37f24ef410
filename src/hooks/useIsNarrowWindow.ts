import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme/tokens';

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < sizes.minRegularWidth;
}
