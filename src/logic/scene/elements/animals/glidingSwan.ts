import { createDividers } from '../../kit/patterns';
import { placeElement, type SceneElement, type ScenePart } from '../../sceneElement';

/** Sweeps back from the shoulder at the origin. */
const wing: ScenePart = {
  name: 'wing feather',
  paletteSlot: 'rose',
  pathData:
    'M0 0C4 -50 -34 -84 -84 -106C-124 -124 -160 -142 -182 -182C-196 -160 -194 -136 -182 -118Q-214 -126 -240 -148C-244 -118 -232 -92 -212 -76Q-240 -76 -266 -88C-260 -56 -240 -34 -212 -24Q-230 -18 -250 -20C-226 20 -160 44 -80 44C-30 44 -2 30 0 0Z',
  parts: [
    createDividers('M-182 -118Q-156 -86 -90 -64M-212 -76Q-170 -42 -90 -30M-212 -24Q-160 0 -90 4', 0.2),
    {
      paletteSlot: 'cream',
      pathData:
        'M-70 -116Q-90 -112 -112 -122Q-116 -94 -100 -74Q-122 -72 -146 -82Q-144 -50 -120 -34Q-138 -26 -160 -28Q-148 0 -120 8Q-130 20 -146 24Q-120 50 -80 60H20V-116Z',
      parts: [
        createDividers('M-100 -74Q-76 -50 -40 -40M-120 -34Q-90 -14 -40 -12M-120 8Q-90 18 -40 14', 0.65),
        {
          name: 'shoulder',
          pathData:
            'M-30 -80C-60 -66 -62 -46 -52 -40C-78 -34 -76 -14 -62 -10C-80 0 -74 18 -60 18C-68 34 -56 46 -40 54H20V-80Z',
        },
      ],
    },
  ],
};

/** Floats on the origin, facing right. 440 wide and 340 tall. */
export const glidingSwan: SceneElement = {
  accessibilityLabel: 'Swan',
  paletteSlot: 'cream',
  parts: [
    {
      pathData:
        'M-226 -74C-204 -20 -160 22 -90 24H110C170 22 192 -36 180 -84C166 -136 114 -184 110 -236C108 -264 128 -276 140 -260C146 -250 156 -243 170 -240L188 -262C188 -300 160 -326 124 -324C84 -321 63 -285 67 -240C71 -186 114 -146 108 -104C104 -80 60 -70 30 -70L-130 -60Q-184 -52 -226 -74Z',
      solidPathData: 'M146 -290Q156 -279 170 -278Q150 -268 146 -290Z',
      detailPathData: 'M156 -66Q160 -30 138 -8M136 -56Q136 -34 122 -20',
    },
    { paletteSlot: 'ink', pathData: 'M170 -241L187 -264C194 -246 203 -228 213 -211C198 -218 184 -230 170 -241Z' },
    placeElement(wing, { x: 84, y: -58 }),
  ],
};
