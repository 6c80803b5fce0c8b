import { FONTS } from './fonts';

export { FONTS };

export const COLORS = {
  primary: '#DC2626',
  primaryDark: '#B91C1C',
  primaryDeep: '#7F1D1D',
  primaryTint: '#FEE2E2',
  charcoal: '#1F2937',
  slate: '#374151',

  page: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F4F6',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  outline: '#9CA3AF',
  borderOnDark: 'rgba(255, 255, 255, 0.25)',
  backdrop: 'rgba(17, 24, 39, 0.5)',

  text: '#111827',
  textSecondary: '#374151',
  // Below AA contrast on surfaceMuted and on tinted fills: use textSecondary there.
  textMuted: '#6B7280',
  textOnDark: '#FFFFFF',

  error: '#B91C1C',
  warning: '#92400E',
  success: '#065F46',
  progress: '#1E40AF',
  complete: '#10B981',

  plate: '#FACC15',
  plateBorder: '#CA8A04',
  photoBackground: '#E2E8F0',
  photoGround: '#CBD5E1',
};

/** Fill and text pairs that meet AA contrast. A `tone` prop takes one of these keys. */
export const TONES = {
  amber: { fill: '#FEF3C7', text: COLORS.warning },
  blue: { fill: '#DBEAFE', text: COLORS.progress },
  green: { fill: '#D1FAE5', text: COLORS.success },
  grey: { fill: COLORS.surfaceMuted, text: COLORS.textSecondary },
  rose: { fill: COLORS.primaryTint, text: COLORS.primaryDark },
  red: { fill: COLORS.primary, text: COLORS.textOnDark },
  darkRed: { fill: COLORS.primaryDark, text: COLORS.textOnDark },
  charcoal: { fill: COLORS.charcoal, text: COLORS.textOnDark },
  slate: { fill: COLORS.slate, text: COLORS.textOnDark },
  white: { fill: COLORS.surface, text: COLORS.primaryDark },
};

/** `gutter` separates cards from each other and from the edge of a phone screen. */
export const SPACING = { xs: 4, sm: 8, gutter: 12, md: 16, lg: 24, xl: 32, xxl: 48 };

export const FONT_SIZES = { xs: 12, sm: 14, md: 16, lg: 18, xl: 20, xxl: 24, xxxl: 32 };

export const RADII = { sm: 4, md: 8, control: 10, lg: 12, xl: 16, pill: 999 };

export const SIZES = {
  touchTarget: 44,
  control: 50,
  header: 60,
  deskHeader: 68,
  drawer: 248,
  slidingDrawer: 288,
  drawerItem: 52,
  dialog: 480,
  form: 640,
  page: 880,
};

export const BREAKPOINTS = { tablet: 768, desk: 1200 };

export const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.12)' },
  floating: { boxShadow: '0 6px 20px rgba(17, 24, 39, 0.25)' },
};

const createTextStyle = (font, fontSize, lineHeight, color = COLORS.text) => ({
  ...font,
  fontSize,
  lineHeight,
  color,
});

export const TEXT_STYLES = {
  display: createTextStyle(FONTS.bold, FONT_SIZES.xxxl, 38),
  title: createTextStyle(FONTS.bold, FONT_SIZES.xxl, 30),
  heading: createTextStyle(FONTS.bold, FONT_SIZES.xl, 26),
  subheading: createTextStyle(FONTS.bold, FONT_SIZES.lg, 24),
  section: createTextStyle(FONTS.bold, FONT_SIZES.md, 22),
  body: createTextStyle(FONTS.regular, FONT_SIZES.md, 22),
  bodyStrong: createTextStyle(FONTS.semibold, FONT_SIZES.md, 22),
  label: createTextStyle(FONTS.semibold, FONT_SIZES.sm, 20, COLORS.textSecondary),
  detail: createTextStyle(FONTS.regular, FONT_SIZES.sm, 20, COLORS.textMuted),
  caption: createTextStyle(FONTS.regular, FONT_SIZES.xs, 16, COLORS.textMuted),
  captionStrong: createTextStyle(FONTS.semibold, FONT_SIZES.xs, 16),
};

/** Silhouette paint, by the colour words that DVLA records. */
export const PAINT_COLORS = {
  beige: '#D6C7A1',
  black: '#1F2937',
  blue: '#2563EB',
  bronze: '#A16207',
  brown: '#78350F',
  cream: '#FEF3C7',
  gold: '#D4A72C',
  gray: '#6B7280',
  green: '#047857',
  grey: '#6B7280',
  maroon: '#7F1D1D',
  orange: '#EA580C',
  pink: '#F472B6',
  purple: '#6D28D9',
  red: '#B91C1C',
  silver: '#B4BCC8',
  turquoise: '#14B8A6',
  white: '#FFFFFF',
  yellow: '#FACC15',
};
