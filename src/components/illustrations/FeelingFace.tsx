import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { feelingKindColours, illustrationColours } from '../../theme/tokens';
import type { FeelingKind } from '../../types/checkIn';

import { OutlinedSvg } from './OutlinedSvg';

const HEAD_PATH_D = 'M24 3c12-1 22 8 21 21S36 46 23 45 2 36 3 23 12 4 24 3z';

/** The head is slightly irregular, so each rotation gives a different outline. */
const FACES: Record<FeelingKind, { headRotationDegrees: number; features: ReactNode }> = {
  calm: { headRotationDegrees: 212, features: <Path d="M13 22q4 4 8 0M27 22q4 4 8 0M20 31q4 3 8 0" /> },
  joyful: {
    headRotationDegrees: 318,
    features: (
      <>
        <Path d="M13 21q4-5 8 0M27 21q4-5 8 0" />
        <Path d="M16 27h16q-1 9-8 9t-8-9z" fill={illustrationColours.highlight} />
      </>
    ),
  },
  sad: {
    headRotationDegrees: 159,
    features: (
      <>
        <Path d="M13 19l6-3M35 19l-6-3M19 34q5-5 10 0" />
        <Circle cx={17} cy={24} r={1.1} />
        <Circle cx={31} cy={24} r={1.1} />
      </>
    ),
  },
  anxious: {
    headRotationDegrees: 11,
    features: (
      <>
        <Circle cx={17} cy={21} r={4} fill={illustrationColours.highlight} strokeWidth={1.8} />
        <Circle cx={31} cy={21} r={4} fill={illustrationColours.highlight} strokeWidth={1.8} />
        <Path d="M17 21h.1M31 21h.1M16 33q2-3 4 0t4 0t4 0t4 0" />
      </>
    ),
  },
  angry: {
    headRotationDegrees: 265,
    features: (
      <>
        <Path d="M13 17l8 4M35 17l-8 4M19 33q5-2 10 0" />
        <Circle cx={17} cy={25} r={1.1} />
        <Circle cx={31} cy={25} r={1.1} />
      </>
    ),
  },
  tired: {
    headRotationDegrees: 265,
    features: (
      <>
        <Path d="M13 23h8M27 23h8" />
        <Ellipse cx={24} cy={33} rx={3} ry={3.5} />
      </>
    ),
  },
  mixed: {
    headRotationDegrees: 265,
    features: (
      <>
        <Circle cx={17} cy={22} r={1.1} />
        <Path d="M27 22q4-4 8 0M17 32q4 3 7 0t7-1" />
      </>
    ),
  },
};

interface Props {
  kind: FeelingKind;
  size: number | '100%';
}

export function FeelingFace({ kind, size }: Props) {
  const { headRotationDegrees, features } = FACES[kind];
  return (
    <OutlinedSvg width={size} height={size} viewBox="0 0 48 48" strokeWidth={2.2}>
      <Path d={HEAD_PATH_D} transform={`rotate(${headRotationDegrees} 24 24)`} fill={feelingKindColours[kind]} />
      {features}
    </OutlinedSvg>
  );
}
