export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = { control: 12, card: 20, sheet: 28, full: 999 } as const;

export const size = {
  touchTarget: 44,
  control: 52,
  tabBar: 68,
  narrowDisplay: 360,
  maxContentWidth: 600,
} as const;

export const ANIMATION_DURATION_MS = 240;

const REGULAR = 'Inter-Regular';
const SEMI_BOLD = 'Inter-SemiBold';
const BOLD = 'Inter-Bold';
const EXTRA_BOLD = 'Inter-ExtraBold';

/** `maxScale` limits the system text size, so that large type grows less than body text. */
export const textVariants = {
  amountEntry: {
    fontFamily: EXTRA_BOLD,
    fontSize: 48,
    lineHeight: 58,
    maxScale: 1.2,
  },
  total: {
    fontFamily: EXTRA_BOLD,
    fontSize: 40,
    lineHeight: 48,
    maxScale: 1.3,
  },
  display: { fontFamily: BOLD, fontSize: 30, lineHeight: 36, maxScale: 1.3 },
  title: { fontFamily: BOLD, fontSize: 24, lineHeight: 30, maxScale: 1.5 },
  heading: { fontFamily: BOLD, fontSize: 20, lineHeight: 26, maxScale: 1.6 },
  strong: { fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 22, maxScale: 2 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 24, maxScale: 2 },
  label: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 20, maxScale: 2 },
  detail: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20, maxScale: 2 },
  small: { fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 16, maxScale: 2 },
} as const;

export type TextVariant = keyof typeof textVariants;
