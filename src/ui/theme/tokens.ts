export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 44;
/** The widest that a form or a column of text grows on a tablet. */
export const READABLE_WIDTH = 640;
export const MOTION_DURATION_MS = 200;

/** Each weight is its own family, because Android ignores `fontWeight` for a loaded font. */
export const INTERFACE_FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPE_SCALE = {
  title: {
    fontFamily: INTERFACE_FONT_FAMILIES.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.7,
  },
  subtitle: {
    fontFamily: INTERFACE_FONT_FAMILIES.bold,
    fontSize: 21,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: INTERFACE_FONT_FAMILIES.semibold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  body: { fontFamily: INTERFACE_FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: INTERFACE_FONT_FAMILIES.medium, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: INTERFACE_FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: INTERFACE_FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  toolLabel: { fontFamily: INTERFACE_FONT_FAMILIES.medium, fontSize: 10, lineHeight: 12 },
} as const;

/** System text size is honored up to this factor, the 200% that WCAG asks for. */
export const MAX_FONT_SCALE = 2;

export const ELEVATION = {
  low: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)' },
  medium: { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.16)' },
  high: { boxShadow: '0 12px 32px rgba(0, 0, 0, 0.24)' },
} as const;

export const STATE_OPACITY = { pressed: 0.6, disabled: 0.35 } as const;

/** Editing graphics above the page, the same in every theme. */
export const OVERLAY_COLORS = {
  selection: '#3D8BFF',
  snapLine: '#FF2D9B',
  guide: '#00B8D9',
  handle: '#FFFFFF',
  label: '#17161D',
  halo: 'rgba(255, 255, 255, 0.4)',
  marquee: 'rgba(61, 139, 255, 0.14)',
  shadow: 'rgba(0, 0, 0, 0.24)',
  shadowStep: 'rgba(0, 0, 0, 0.022)',
  checker: '#DEDEE5',
} as const;

/** Interface colors that are the same in every theme. */
export const FIXED_COLORS = {
  paper: '#FFFFFF',
  thumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.48)',
  /** Outlines artwork or a swatch whose color may equal its background. */
  hairline: 'rgba(128, 128, 128, 0.36)',
  /**
   * An invisible background. On Android a gesture beneath a view with no background takes the view's
   * touches, and `transparent` counts as no background.
   */
  touchBarrier: 'rgba(255, 255, 255, 0)',
} as const;
