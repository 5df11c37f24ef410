import { getCountForDensity, type Composition } from '../../composition';
import { createLongTailedBird } from '../../elements/animals/longTailedBird';
import { createRiverValley } from '../../elements/land/riverValley';
import { createBlossomBough, fallingPetal } from '../../elements/trees/blossomBough';
import { fitSubject, type SubjectFit } from '../../framing';
import { placeElement } from '../../sceneElement';

import { createOpenSky } from './openSky';
import { SPACE_MOTIFS } from './spaceMotifs';

const BIRD_FIT: SubjectFit = {
  bounds: { left: -320, top: -300, right: 320, bottom: 380 },
  maxScale: 1.2,
  groundDepth: 140,
  haloPlacement: { x: 10, y: -16, scale: 0.68 },
};

export const birdAboveValley: Composition = {
  id: 'space-bird-above-valley',
  motifs: SPACE_MOTIFS,
  haloScale: 1.28,
  createLayout: (context) => {
    const { random, density } = context;
    const placement = fitSubject(context, BIRD_FIT);
    return {
      background: createOpenSky({
        elements: [fallingPetal],
        count: getCountForDensity(density, 0, 8),
        maxRotation: 70,
      }),
      backdrop: [placeElement(createRiverValley(random, getCountForDensity(density, 1, 3)), { y: -context.frame.top })],
      scenery: [placeElement(createBlossomBough(random), placement)],
      foreground: [placeElement({ ...createLongTailedBird(random), isSubject: true }, placement)],
    };
  },
};
