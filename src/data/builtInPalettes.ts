import type { Palette } from '../types/palette';

/** `Settings.defaultPaletteId` can hold these ids: an id must never change. */
export const BUILT_IN_PALETTES: Palette[] = [
  {
    id: 'built-in-sunday-garden',
    name: 'Sunday garden',
    colours: ['#8FBFD4', '#86A873', '#CFE0A8', '#FBEEC1', '#F4B688', '#E47C78', '#B15A80', '#4F7A59'],
  },
  {
    id: 'built-in-sea-glass',
    name: 'Sea glass',
    colours: ['#CDEBE6', '#8FD0C8', '#4FA8A8', '#3B7C99', '#9DBFE3', '#F5EBD3', '#E6C79C', '#F2A28C'],
  },
  {
    id: 'built-in-golden-hour',
    name: 'Golden hour',
    colours: ['#FFE3B0', '#FFC55C', '#F79A4B', '#E9694F', '#C4506B', '#8A5489', '#F6B2A2', '#FFF4DC'],
  },
  {
    id: 'built-in-night-swim',
    name: 'Night swim',
    colours: ['#4A5699', '#6F7FC9', '#A9B4EE', '#9470BF', '#D9A5DC', '#58A6B8', '#F7D987', '#F3EEFB'],
  },
  {
    id: 'built-in-sugared-almond',
    name: 'Sugared almond',
    colours: ['#C6E4F7', '#FFC9DE', '#FFDDBD', '#FFF3B3', '#CDEFCB', '#A5DED5', '#D6C7F5', '#F59DC2'],
  },
  {
    id: 'built-in-woodland-walk',
    name: 'Woodland walk',
    colours: ['#EFE2C4', '#B5B878', '#6E8B5B', '#DDA94E', '#C46F42', '#8F5E48', '#D9A79A', '#7FA0A0'],
  },
].map((palette) => ({ ...palette, isSuggested: false }));
