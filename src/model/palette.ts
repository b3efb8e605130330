/** Colours by role. The screens use both palettes, and the PDF report the light one. */
export const LIGHT_PALETTE = {
  desk: '#F2F4F1',
  paper: '#FFFFFF',
  highlight: '#FFF1C2',
  ink: '#17212B',
  inkSoft: '#505C66',
  pen: '#23489E',
  penSoft: '#E3EAFA',
  check: '#7A4E00',
  danger: '#AE2A22',
  outline: '#76818A',
  rule: '#D9DFDB',
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  desk: '#101418',
  paper: '#1B2127',
  highlight: '#372D10',
  ink: '#EDF0EE',
  inkSoft: '#A8B3BB',
  pen: '#A3BEFF',
  penSoft: '#24314D',
  check: '#F2C866',
  danger: '#FF9D92',
  outline: '#7C8892',
  rule: '#303941',
};
