import type { FeelingKind } from '../types/checkIn';

/** The character of hills, waves and cloud banks. */
export interface CurveStyle {
  /** Multiplies the distance between crests. */
  wavelengthFactor: number;
  /** Multiplies the height of crests. */
  amplitudeFactor: number;
  /** From -1 (domed crests, narrow troughs) to 1 (peaked crests, wide troughs). */
  sharpness: number;
  /** From 0 (every crest alike) to 1. */
  irregularity: number;
}

export interface KindStyle extends CurveStyle {
  /** From 0 (few, large regions) to 1 (many). */
  density: number;
}

export const KIND_STYLES: Record<FeelingKind, KindStyle> = {
  calm: { density: 0, wavelengthFactor: 1.35, amplitudeFactor: 0.8, sharpness: 0, irregularity: 0.15 },
  tired: { density: 0.25, wavelengthFactor: 1.5, amplitudeFactor: 0.55, sharpness: -0.3, irregularity: 0.3 },
  sad: { density: 0.4, wavelengthFactor: 1.15, amplitudeFactor: 0.95, sharpness: 0.45, irregularity: 0.25 },
  mixed: { density: 0.55, wavelengthFactor: 0.9, amplitudeFactor: 1, sharpness: 0, irregularity: 1 },
  joyful: { density: 0.7, wavelengthFactor: 0.8, amplitudeFactor: 1.15, sharpness: -0.85, irregularity: 0.25 },
  angry: { density: 0.85, wavelengthFactor: 0.8, amplitudeFactor: 1.3, sharpness: 0.9, irregularity: 0.5 },
  anxious: { density: 1, wavelengthFactor: 0.6, amplitudeFactor: 0.65, sharpness: 0, irregularity: 0.1 },
};
