export const LIGHT_PALETTE = {
  background: '#F5F7FA',
  surface: '#FFFFFF',
  text: '#11181C',
  textMuted: '#5B6570',
  border: '#E5E8EC',
  track: '#D5DCE6',
  primary: '#2B66C9',
  onPrimary: '#FFFFFF',
  primaryTint: '#ECF3FF',
  graphic: '#4A86E8',
  accent: '#8A5A00',
  accentTint: '#FFF3D6',
  success: '#24734A',
  successTint: '#E5F5EB',
  danger: '#C22B2B',
  dangerTint: '#FDECEC',
  backdrop: 'rgba(11, 17, 24, 0.45)',
  shadow: 'rgba(17, 24, 28, 0.06)',

  // Brand colours are the same in both themes.
  brandBlue: '#2B66C9',
  brandNavy: '#1B3F8F',
  brandAmber: '#F5A623',
  onBrand: '#FFFFFF',
  onBrandFaint: 'rgba(255, 255, 255, 0.3)',
  brandShade: 'rgba(11, 27, 48, 0.3)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#151718',
  surface: '#1E2324',
  text: '#ECEDEE',
  textMuted: '#9BA1A6',
  border: '#2C3335',
  track: '#394245',
  primary: '#64B5F6',
  onPrimary: '#0B1B30',
  primaryTint: '#1A2B3D',
  graphic: '#64B5F6',
  accent: '#FFC65C',
  accentTint: '#352A12',
  success: '#7BD3A0',
  successTint: '#1A3126',
  danger: '#FF8A85',
  dangerTint: '#3A1F1F',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0)',
};

/** A foreground colour that has a matching `<tone>Tint` background. */
export type Tone = 'primary' | 'accent' | 'success' | 'danger';
