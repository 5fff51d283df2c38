const LIGHT_PALETTE = {
  background: '#EDF1F4',
  surface: '#F9FBFC',
  surfaceInset: '#E1E7EC',
  text: '#16202A',
  textMuted: '#505E6C',
  primary: '#26394A',
  onPrimary: '#F1F5F8',
  info: '#08657A',
  infoContainer: '#D5EFF5',
  warning: '#7A5200',
  warningContainer: '#FAECC8',
  danger: '#A82B45',
  dangerContainer: '#FBDFE4',
  success: '#0C6B49',
  successContainer: '#D3F1E3',
};

export type ColorScheme = 'light' | 'dark';
export type ColorPalette = typeof LIGHT_PALETTE;

/** The colors of the app and the console. */
export const COLOR_PALETTES: Record<ColorScheme, ColorPalette> = {
  light: LIGHT_PALETTE,
  dark: {
    background: '#141A20',
    surface: '#1D252E',
    surfaceInset: '#10151A',
    text: '#E8EEF3',
    textMuted: '#97A4B2',
    primary: '#E4ECF2',
    onPrimary: '#141A20',
    info: '#4CD3EC',
    infoContainer: '#0F2C34',
    warning: '#F7C14B',
    warningContainer: '#30270F',
    danger: '#FA8497',
    dangerContainer: '#341B22',
    success: '#4ADBA2',
    successContainer: '#0F2D23',
  },
};
