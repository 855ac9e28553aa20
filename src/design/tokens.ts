export const space = { hair: 4, tight: 8, snug: 12, base: 16, wide: 24, section: 32 } as const;

export const corner = { field: 14, notice: 18, card: 24, pill: 999 } as const;

export const control = { touch: 44, button: 48 } as const;

export const face = {
  regular: 'Manrope_400Regular',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
} as const;

export const lightPalette = {
  page: '#F5F5FB',
  card: '#FFFFFF',
  line: '#E3E4F0',
  outline: '#8A8EA8',
  text: '#14142B',
  muted: '#5A5F7A',
  accent: '#4338CA',
  onAccent: '#FFFFFF',
  tint: '#E4E3FC',
  sky: '#3730A3',
  onSky: '#FFFFFF',
  skyGlass: '#FFFFFF29',
  dawn: '#B45309',
  dawnText: '#92400E',
  dawnTint: '#FEF0D5',
  low: '#BE123C',
  lowTint: '#FFE4E8',
  inRange: '#15803D',
  band: '#EAF5EE',
  scrim: '#0D0E2099',
};

export type Palette = typeof lightPalette;

/** A colour, by its role. */
export type Ink = keyof Palette;

export const darkPalette: Palette = {
  page: '#0D0E20',
  card: '#181A33',
  line: '#2A2D4D',
  outline: '#6B7099',
  text: '#F1F1FA',
  muted: '#A0A4C0',
  accent: '#A5B4FC',
  onAccent: '#0D0E20',
  tint: '#272A5A',
  sky: '#2B2587',
  onSky: '#FFFFFF',
  skyGlass: '#FFFFFF29',
  dawn: '#FBBF24',
  dawnText: '#FBBF24',
  dawnTint: '#3B2C12',
  low: '#FDA4AF',
  lowTint: '#471B2C',
  inRange: '#4ADE80',
  band: '#1B2B39',
  scrim: '#000000B3',
};

/** The colours that clinicians know the five bands by, from very low to very high. */
export const CONSENSUS_BAND_COLOURS = ['#8B0000', '#E0252B', '#3DA64A', '#FFE01B', '#F79420'];
