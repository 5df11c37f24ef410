import { Pressable, StyleSheet, View } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';

import { useServices } from '../../hooks/useRuntime';
import { illustrationColours, pageColours } from '../../theme/tokens';
import type { BodyArea } from '../../types/checkIn';
import type { Rectangle } from '../../types/geometry';
import { getProportionalPosition } from '../common/proportionalPosition';
import { OutlinedSvg } from '../illustrations/OutlinedSvg';

const MAP_WIDTH = 200;
const MAP_HEIGHT = 400;
const HALO_WIDTH = 10;

const BODY_PATH_D =
  'M84 84v18c-22 3-38 10-45 36L14 232c-6 24 22 30 29 8l17-68c2 30-4 60-2 90l6 110c1 24 31 24 32 0l4-98 4 98' +
  'c1 24 31 24 32 0l6-110c2-30-4-60-2-90l17 68c7 22 35 16 29-8l-25-94c-7-26-23-33-45-36V84z';
const FACE_PATH_D = 'M81 52q6 6 12 0M107 52q6 6 12 0M94 68q6 4 12 0';
const HEAD = { cx: 100, cy: 52, r: 38 };

const MARKERS: { bodyArea: BodyArea; circle: typeof HEAD }[] = [
  { bodyArea: 'head', circle: HEAD },
  { bodyArea: 'throat', circle: { cx: 100, cy: 106, r: 9 } },
  { bodyArea: 'chest', circle: { cx: 100, cy: 152, r: 21 } },
  { bodyArea: 'stomach', circle: { cx: 100, cy: 216, r: 21 } },
  { bodyArea: 'hands', circle: { cx: 29, cy: 234, r: 8 } },
  { bodyArea: 'hands', circle: { cx: 171, cy: 234, r: 8 } },
];

const TOUCH_TARGETS: { bodyArea: BodyArea; bounds: Rectangle }[] = [
  { bodyArea: 'head', bounds: { x: 52, y: 4, width: 96, height: 80 } },
  { bodyArea: 'throat', bounds: { x: 62, y: 84, width: 76, height: 44 } },
  { bodyArea: 'chest', bounds: { x: 56, y: 128, width: 88, height: 56 } },
  { bodyArea: 'stomach', bounds: { x: 56, y: 184, width: 88, height: 72 } },
  { bodyArea: 'hands', bounds: { x: 0, y: 190, width: 56, height: 76 } },
  { bodyArea: 'hands', bounds: { x: 144, y: 190, width: 56, height: 76 } },
  { bodyArea: 'whole_body', bounds: { x: 56, y: 256, width: 88, height: 144 } },
];

interface Props {
  bodyAreas: BodyArea[];
  onToggle: (bodyArea: BodyArea) => void;
}

/** Hidden from screen readers, because the chips beside it offer the same choices. */
export function BodyMap({ bodyAreas, onToggle }: Props) {
  const { haptics } = useServices();
  const isWholeBody = bodyAreas.includes('whole_body');
  const bodyColour = isWholeBody ? illustrationColours.bodyTint : pageColours.canvasBackground;

  function handlePress(bodyArea: BodyArea) {
    haptics.playSelection();
    onToggle(bodyArea);
  }

  return (
    <View aria-hidden style={styles.map}>
      <OutlinedSvg width="100%" height="100%" viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`} strokeWidth={3}>
        {isWholeBody && <Path d={BODY_PATH_D} stroke={illustrationColours.halo} strokeWidth={2 * HALO_WIDTH} />}
        <Path d={BODY_PATH_D} fill={bodyColour} />
        <G stroke={illustrationColours.guide} strokeWidth={2} strokeDasharray="2 6">
          {MARKERS.map(({ circle }, index) => (
            <Circle key={index} {...circle} />
          ))}
        </G>
        <Circle {...HEAD} fill={bodyColour} />
        {MARKERS.filter(({ bodyArea }) => bodyAreas.includes(bodyArea)).map(({ circle }, index) => (
          <G key={index}>
            <Circle {...circle} r={circle.r + HALO_WIDTH} fill={illustrationColours.halo} stroke="none" />
            <Circle {...circle} fill={illustrationColours.body} />
          </G>
        ))}
        <Path d={FACE_PATH_D} />
      </OutlinedSvg>
      {TOUCH_TARGETS.map(({ bodyArea, bounds }, index) => (
        <Pressable
          key={index}
          testID={`body-map-${bodyArea}`}
          tabIndex={-1}
          onPress={() => handlePress(bodyArea)}
          style={getProportionalPosition(bounds, { width: MAP_WIDTH, height: MAP_HEIGHT })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: MAP_WIDTH / MAP_HEIGHT },
});
