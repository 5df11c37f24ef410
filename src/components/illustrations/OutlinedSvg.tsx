import type { ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';

import { pageColours } from '../../theme/tokens';

interface Props {
  width: number | '100%';
  height: number | '100%';
  viewBox: string;
  strokeWidth: number;
  /** Scales the drawing to cover the view, rather than to fit inside it. */
  isCropped?: boolean;
  children: ReactNode;
}

/** A decorative SVG whose shapes inherit the app's rounded outline. */
export function OutlinedSvg({ width, height, viewBox, strokeWidth, isCropped = false, children }: Props) {
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={viewBox}
      preserveAspectRatio={isCropped ? 'xMidYMid slice' : 'xMidYMid meet'}
    >
      <G
        fill="none"
        stroke={pageColours.outlineColour}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
      </G>
    </Svg>
  );
}
