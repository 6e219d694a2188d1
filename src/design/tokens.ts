const SHARED_COLORS = {
  onFill: '#FFFFFF',
  destructiveFill: '#B92538',
  warningFill: '#FFD66B',
  onWarning: '#16132A',
  toastFill: '#2C2748',
  toastBorder: '#514A7D',
  onToast: '#F1EFFB',
  onToastSecondary: '#C9C5DF',
  scrim: 'rgba(6, 5, 14, 0.55)',
  heroBorder: 'rgba(255, 255, 255, 0.18)',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F3F2F8',
  surface: '#FEFEFF',
  translucentSurface: 'rgba(254, 254, 255, 0.78)',
  /** The track of a segmented control or slider. It is translucent, so it suits any surface. */
  track: 'rgba(22, 19, 42, 0.07)',
  border: '#E0DDEC',
  controlBorder: '#8E89A8',
  textPrimary: '#16132A',
  textSecondary: '#5E5A76',
  errorText: '#B92538',
  brand: '#4B2FC9',
  accent: '#4B2FC9',
  accentFill: '#E5E0F9',
  heroStart: '#6244E6',
  heroEnd: '#2E1A8A',
  glowPrimary: '#DBD3FA',
  glowSecondary: '#F0DDF1',
  seriesX: '#C42B86',
  seriesY: '#4B2FC9',
  seriesZ: '#77809A',
};

export type Colors = Readonly<typeof LIGHT_COLORS>;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0E0C1A',
  surface: '#1D1A30',
  translucentSurface: 'rgba(33, 29, 56, 0.74)',
  track: 'rgba(241, 239, 251, 0.09)',
  border: '#38335A',
  controlBorder: '#716A9E',
  textPrimary: '#F1EFFB',
  textSecondary: '#ABA6C6',
  errorText: '#FF9AA6',
  brand: '#5C42DB',
  accent: '#B3A4FF',
  accentFill: '#332C57',
  heroStart: '#43309F',
  heroEnd: '#1B1442',
  glowPrimary: '#2D2360',
  glowSecondary: '#301A38',
  seriesX: '#FF86C8',
  seriesY: '#B3A4FF',
  seriesZ: '#A3ACC4',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS } as const;
export type ColorScheme = keyof typeof COLORS;

export const COMPONENT_COLORS = { bx: 'seriesX', by: 'seriesY', bz: 'seriesZ' } as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { small: 12, card: 24, panel: 28, pill: 999 } as const;
export const SIZE = {
  touchTarget: 44,
  button: 52,
  icon: 20,
  smallIcon: 16,
  screenMargin: 20,
} as const;
export const MOTION = { shortMs: 200, pressScale: 0.97 } as const;
export const DISABLED_OPACITY = 0.4;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  readout: { fontFamily: FONTS.semibold, fontSize: 56, lineHeight: 60, letterSpacing: -1.5 },
  display: { fontFamily: FONTS.semibold, fontSize: 40, lineHeight: 44, letterSpacing: -1.2 },
  headline: { fontFamily: FONTS.semibold, fontSize: 32, lineHeight: 36, letterSpacing: -0.8 },
  figure: { fontFamily: FONTS.semibold, fontSize: 28, lineHeight: 32, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  section: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24, letterSpacing: -0.2 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 24, letterSpacing: -0.2 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  axis: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The Dynamic Type limit of text whose container cannot scroll or wrap. */
export const COMPACT_FONT_SCALE = 1.3;
