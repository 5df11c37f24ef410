import { sortBy } from 'es-toolkit';
import { memo, useMemo } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useStableCallback } from '../../../hooks/useStableCallback';
import { describeRegion } from '../../../logic/drawing/descriptions';
import type { Fills } from '../../../types/drawing';
import { PAGE_SIZE, type Region } from '../../../types/lineArt';
import type { HexColour } from '../../../types/palette';
import { getProportionalPosition } from '../../common/proportionalPosition';

const ACTIONS = [{ name: 'activate' }];

interface RegionControlProps {
  region: Region;
  fill: HexColour | null;
  onActivate: (region: Region) => void;
}

/** The square inside the region's inscribed circle, which therefore overlaps no other control. */
function getControlStyle({ labelPoint, inscribedRadius }: Region): ViewStyle {
  const side = inscribedRadius * Math.SQRT2;
  const bounds = { x: labelPoint.x - side / 2, y: labelPoint.y - side / 2, width: side, height: side };
  return getProportionalPosition(bounds, { width: PAGE_SIZE, height: PAGE_SIZE });
}

const RegionControl = memo(function RegionControl({ region, fill, onActivate }: RegionControlProps) {
  return (
    <View
      accessible
      role="button"
      aria-label={describeRegion(region, fill)}
      // TalkBack sends the action, and VoiceOver the tap.
      accessibilityActions={ACTIONS}
      onAccessibilityAction={() => onActivate(region)}
      onAccessibilityTap={() => onActivate(region)}
      style={getControlStyle(region)}
    />
  );
});

interface Props {
  regions: Region[];
  fills: Fills;
  onActivate: (region: Region) => void;
}

/** One invisible control a region, because the Skia canvas is a single view to assistive technology. */
export function RegionControls({ regions, fills, onActivate }: Props) {
  const handleActivate = useStableCallback(onActivate);
  const regionsFromTop = useMemo(() => sortBy(regions, [(region) => region.labelPoint.y]), [regions]);

  return regionsFromTop.map((region) => (
    <RegionControl key={region.index} region={region} fill={fills[region.index] ?? null} onActivate={handleActivate} />
  ));
}
