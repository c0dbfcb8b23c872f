/** Fabric colors for drawings. They are the same in both themes. */
export const PALETTE = {
  indigo: '#2C4770',
  sky: '#C9D9EC',
  madder: '#B2432F',
  blush: '#F4D3C8',
  gold: '#E0A63A',
  cream: '#F9E7BD',
  sage: '#4D7560',
  mint: '#D5E5D6',
  ink: '#22293B',
  slate: '#757A85',
  silver: '#B0B3BA',
  mist: '#E4E4E6',
  white: '#FFFFFF',
  coral: '#E8836B',
  coralShade: '#C9604A',
  coralLight: '#F5B0A0',
};

/** Colors of a decorative block: ground, main, accent. */
export const COLORWAYS = {
  indigo: [PALETTE.sky, PALETTE.indigo, PALETTE.gold],
  madder: [PALETTE.blush, PALETTE.madder, PALETTE.madder],
  gold: [PALETTE.cream, PALETTE.gold, PALETTE.gold],
  sage: [PALETTE.mint, PALETTE.sage, PALETTE.sage],
  gray: [PALETTE.mist, PALETTE.ink, PALETTE.slate, PALETTE.silver],
  sunrise: [PALETTE.sky, PALETTE.gold, PALETTE.madder],
  orchard: [PALETTE.cream, PALETTE.sage, PALETTE.madder],
};

export const LIGHT_COLORS = {
  background: '#FBF6EC',
  surface: '#FFFFFF',
  surfaceMuted: '#F0E8D6',
  track: '#F0E8D6',
  thumb: '#FFFFFF',
  border: '#E8DFCD',
  outline: '#8C8474',
  stitch: '#CDBF9F',
  text: '#22293B',
  textMuted: '#5A6072',
  primary: '#2C4770',
  onPrimary: '#FFFFFF',
  primarySoft: '#E6EDF6',
  hero: '#2C4770',
  onHero: '#FFFFFF',
  heroStitch: '#8FA5C6',
  danger: '#A63A27',
  dangerSoft: '#FBE7E1',
  success: '#436955',
  successSoft: '#E3EEE4',
  warning: '#7A5410',
  warningSoft: '#FBEFD2',
  backdrop: 'rgba(34, 41, 59, 0.55)',
};

export const DARK_COLORS = {
  background: '#161A24',
  surface: '#212736',
  surfaceMuted: '#2B3245',
  track: '#252B3B',
  thumb: '#46526E',
  border: '#353D52',
  outline: '#8590A8',
  stitch: '#525C75',
  text: '#F3EDE0',
  textMuted: '#B4BAC9',
  primary: '#A9C4EE',
  onPrimary: '#14213A',
  primarySoft: '#2A3A57',
  hero: '#2F4C7A',
  onHero: '#FFFFFF',
  heroStitch: '#8FA5C6',
  danger: '#F4A08E',
  dangerSoft: '#452824',
  success: '#9CC9AE',
  successSoft: '#23392F',
  warning: '#F0C674',
  warningSoft: '#40351B',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** Fill and label colors of each diagram tone. */
export const DIAGRAM_TONES = {
  pale: { fill: '#E6EDF6', text: PALETTE.ink },
  sky: { fill: PALETTE.sky, text: PALETTE.ink },
  cream: { fill: PALETTE.cream, text: PALETTE.ink },
  blush: { fill: PALETTE.blush, text: PALETTE.ink },
  mint: { fill: PALETTE.mint, text: PALETTE.ink },
  gold: { fill: PALETTE.gold, text: PALETTE.ink },
  indigo: { fill: '#44659A', text: PALETTE.white },
  madder: { fill: PALETTE.madder, text: PALETTE.white },
  sage: { fill: PALETTE.sage, text: PALETTE.white },
  waste: { fill: '#EFEBE2', text: PALETTE.ink },
};

export const DIAGRAM_LINES = {
  edge: { color: PALETTE.indigo, isDashed: false, thickness: 1 },
  cut: { color: PALETTE.ink, isDashed: false, thickness: 2 },
  seam: { color: PALETTE.madder, isDashed: true, thickness: 2 },
};

/** Each value is both the PostScript name (iOS) and the file name (Android). */
export const FONTS = {
  regular: 'SourceSans3-Regular',
  semibold: 'SourceSans3-Semibold',
  serif: 'SourceSerif4-Semibold',
};

export const TYPOGRAPHY = {
  answer: { fontFamily: FONTS.serif, fontSize: 36, lineHeight: 44 },
  display: { fontFamily: FONTS.serif, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: FONTS.serif, fontSize: 21, lineHeight: 28 },
  large: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 23 },
  caption: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADII = { sm: 8, md: 12, lg: 16, pill: 26 };
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 680;

export const LIST_ROW_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  minHeight: 54,
  paddingVertical: SPACING.sm,
};
