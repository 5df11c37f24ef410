import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { feelingKindColours, illustrationColours, pageColours } from '../../theme/tokens';

import { OutlinedSvg } from './OutlinedSvg';

export type MascotPose = 'painting' | 'resting' | 'puzzled' | 'searching' | 'holding_picture';

const { body, limb, cheek, highlight, groundShadow } = illustrationColours;

const OPEN_EYES = (
  <>
    <Ellipse cx={52} cy={85} rx={2.4} ry={3.8} fill={pageColours.outlineColour} />
    <Ellipse cx={80} cy={85} rx={2.4} ry={3.8} fill={pageColours.outlineColour} />
  </>
);
const CLOSED_EYES = <Path d="M46 85q6 6 12 0M74 85q6 6 12 0" />;
const SMILE = <Path d="M59 97q7 7 14 0" />;

const POSES: Record<MascotPose, { eyes: ReactNode; mouth: ReactNode; accessory?: ReactNode }> = {
  resting: { eyes: CLOSED_EYES, mouth: SMILE },
  painting: {
    eyes: OPEN_EYES,
    mouth: SMILE,
    accessory: (
      <>
        <Path d="M106 107l11-55 8 2-11 54z" fill={feelingKindColours.joyful} />
        <Path d="M117 52c-6-10 3-18 12-26 4 11 6 22-3 28z" fill={feelingKindColours.calm} />
      </>
    ),
  },
  puzzled: {
    eyes: (
      <>
        {OPEN_EYES}
        <Path d="M45 76q6-1 10-5M87 76q-6-1-10-5" strokeWidth={3} />
      </>
    ),
    mouth: <Path d="M59 101q4-4 7-1t7-1" />,
    accessory: <Path d="M112 28c3 7 9 11 9 17a9 9 0 0 1-18 0c0-6 6-10 9-17z" fill={feelingKindColours.sad} />,
  },
  searching: {
    eyes: OPEN_EYES,
    mouth: <Ellipse cx={66} cy={100} rx={3.5} ry={4} strokeWidth={3} />,
    accessory: (
      <>
        <Path d="M106 107l7-44 8 1-7 44z" fill={feelingKindColours.joyful} />
        <Circle cx={119} cy={46} r={18} fill={feelingKindColours.joyful} />
        <Circle cx={119} cy={46} r={11.5} fill={feelingKindColours.sad} strokeWidth={3} />
        <Path d="M113 45q1-4 5-5" stroke={highlight} strokeWidth={2.5} />
      </>
    ),
  },
  holding_picture: {
    eyes: OPEN_EYES,
    mouth: SMILE,
    accessory: (
      <>
        <Path d="M101 40l36 6-7 44-36-6z" fill={pageColours.canvasBackground} />
        <Path d="M96 74l12-11 8 12 7-4 8 12-1 7-36-6z" fill={feelingKindColours.calm} strokeWidth={3} />
        <Circle cx={123} cy={57} r={5.5} fill={feelingKindColours.joyful} strokeWidth={2.5} />
      </>
    ),
  },
};

interface Props {
  pose: MascotPose;
  size: number | '100%';
}

export function Mascot({ pose, size }: Props) {
  const { eyes, mouth, accessory } = POSES[pose];
  return (
    <OutlinedSvg width={size} height={size} viewBox="0 0 140 140" strokeWidth={3.5}>
      <Ellipse cx={66} cy={131} rx={36} ry={5} fill={groundShadow} stroke="none" />
      <Ellipse cx={51} cy={125} rx={11} ry={6.5} fill={limb} />
      <Ellipse cx={81} cy={125} rx={11} ry={6.5} fill={limb} />
      <Ellipse cx={22} cy={94} rx={7} ry={11} transform="rotate(25 22 94)" fill={limb} />
      <Path d="M72 10C70 32 110 50 110 86c0 24-19 38-44 38S22 110 22 86C22 54 48 24 72 10z" fill={body} />
      <Path d="M36 70q4-15 16-28" stroke={highlight} strokeWidth={5} />
      <Ellipse cx={41} cy={96} rx={7} ry={4.5} fill={cheek} stroke="none" />
      <Ellipse cx={91} cy={96} rx={7} ry={4.5} fill={cheek} stroke="none" />
      {eyes}
      {mouth}
      {accessory}
      <Ellipse cx={112} cy={90} rx={8} ry={9} fill={limb} />
    </OutlinedSvg>
  );
}
